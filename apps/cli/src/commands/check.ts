import type { Mode } from '@gluten/engine';
import { Checker } from '../check/checker';
import { readInput } from '../check/input';
import { checkJsonLines } from '../check/json-lines';
import { formatReport } from '../check/report';

export interface CheckOptions {
  mode: Mode;
  db?: string;
  jsonl?: boolean;
}

export async function check(words: string[], { mode, db, jsonl }: CheckOptions): Promise<void> {
  if (jsonl && words.length > 0) throw new Error('--jsonl reads standard input. Use: check --jsonl < FILE');

  // Opened even for a text, so that a wrong --db is always an error.
  const store = db === undefined ? null : new (await import('@gluten/catalogue/store')).ProductStore(db);
  const checker = new Checker(mode, store);
  try {
    if (jsonl) return await checkJsonLines(checker, process.stdin, process.stdout);

    const outcome = await checker.check(await readInput(words));
    const colour = process.stdout.isTTY && process.stdout.hasColors();
    process.stdout.write(formatReport(outcome, { mode, colour }));
  } finally {
    await checker.close();
    store?.close();
  }
}
