import type { ImportProgress } from '@gluten/catalogue';
import { counted, fileSize } from './text';

const WIDTH = 24;
const REDRAW_MS = 100;

/** A log file gets a plain line now and then. */
const LOG_LINE_MS = 5_000;

function describe({ doneBytes, totalBytes, imported }: ImportProgress): string {
  const figures = `${fileSize(doneBytes)}, ${counted(imported, 'row')}`;
  if (totalBytes === null) return figures;

  const fraction = Math.min(1, doneBytes / totalBytes);
  const bar = '#'.repeat(Math.round(fraction * WIDTH)).padEnd(WIDTH, '-');
  return `[${bar}] ${Math.floor(fraction * 100)}%  ${figures}`;
}

export class ProgressBar {
  private drawnAt: number;

  constructor(private readonly output: NodeJS.WriteStream) {
    this.drawnAt = output.isTTY ? -Infinity : performance.now();
  }

  update(progress: ImportProgress): void {
    if (performance.now() - this.drawnAt < (this.output.isTTY ? REDRAW_MS : LOG_LINE_MS)) return;
    this.drawnAt = performance.now();
    this.clear();
    const line = describe(progress);
    this.output.write(this.output.isTTY ? line.slice(0, this.output.columns || undefined) : `${line}\n`);
  }

  /** Call before printing anything else. */
  clear(): void {
    if (!this.output.isTTY) return;
    this.output.cursorTo(0);
    this.output.clearLine(1);
  }
}
