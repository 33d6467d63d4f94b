import type { Dictionary } from '../lexicon/dictionary';
import { readWords, type Label } from '../words/read-words';
import { applyClaims } from './claims';
import { applyDamagedClaims } from './damaged-claims';
import { applyExemptions } from './exemptions';
import { settleHeadings } from './headings';
import { applyPrecautions } from './precautions';
import { splitSentences, type Sentence } from './sentences';
import { applySources } from './sources';
import { applySubLists } from './sub-lists';

export interface ParsedLabel extends Label {
  sentences: Sentence[];
}

/** Every term starts as present. Each step may soften it, and only on words that say so. */
export function parseLabel(dictionary: Dictionary, source: string): ParsedLabel {
  const label = readWords(dictionary, source);
  settleHeadings(label);
  applyClaims(label);
  const warned = applyPrecautions(label);
  applyExemptions(label, applySources(label));
  applySubLists(label);
  applyDamagedClaims(label);
  return { ...label, sentences: splitSentences(label.tokens, warned) };
}
