export { expect } from '@playwright/test';
export { App } from './app';
export { test } from './fixtures';
export { drawBarcode, drawBlank, drawLabel } from './pictures';
export { importProducts, runCommand } from './server';
