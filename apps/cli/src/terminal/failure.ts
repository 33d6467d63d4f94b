import { oneLine } from './text';

export function messageOf(error: unknown): string {
  return oneLine(error instanceof Error ? error.message : String(error));
}

export function reportFailure(error: unknown): void {
  process.stderr.write(`error: ${messageOf(error)}\n`);
  process.exitCode = 1;
}
