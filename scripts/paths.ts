import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const MOBILE_APP = join(ROOT, 'apps/mobile');
export const DIST = join(ROOT, 'dist');
export const WEB_BUILD = join(DIST, 'web');
export const COMMAND = join(DIST, 'cli/gluten-scanner.js');
