import type { Dictionary } from '../lexicon/dictionary';
import { Role } from '../lexicon/roles';
import { isUnspaced } from '../text/characters';
import { Gap, type FoldedText } from '../text/fold';
import type { Span } from '../types';
import type { Hit } from './hits';
import { countVotes, type Voter } from './language-votes';

/** How strongly the words around a place speak for each language. */
export interface LanguageSupport {
  of(language: number): number;
  best: number;
}

export interface LanguageMap {
  /** The languages that a fair part of the text may be in. */
  inUse: number[];
  near(span: Span): LanguageSupport;
}

const REACH_IN_WORDS = 12;
/** Less support than one neighbouring word gives. */
const TOO_LITTLE = 0.7;

/** A short term may be another language's ordinary word, and a scrap of a word proves little. */
function isWitness(text: FoldedText, hit: Hit): boolean {
  if (hit.split >= Gap.Space) return false;
  if (hit.end - hit.start >= 5 || isUnspaced(text.codes[hit.start] as number)) return true;
  return text.gaps[hit.start] !== Gap.None && text.gaps[hit.end] !== Gap.None && hit.meaning.roles !== Role.Term;
}

function firstEndingAfter(witnesses: Hit[], position: number): number {
  let low = 0;
  let high = witnesses.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((witnesses[middle] as Hit).end > position) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Each word counts for the best supported of its languages, so that a language's relatives do not come along. */
function languagesInUse(dictionary: Dictionary, witnesses: Hit[]): number[] {
  const voters = witnesses.map(({ start, end, meaning }) => ({ start, end, languages: meaning.languages }));
  const votes = countVotes(dictionary, voters);
  const most = Math.max(...votes);
  const isInUse = votes.map((count) => count > 0 && count >= most * 0.75);
  const inUse = votes.map((_, language) => language).filter((language) => isInUse[language]);
  for (let index = 0; index < voters.length; index++) {
    const { start, end, languages } = voters[index] as Voter;
    if (end - start < 4) continue;
    let best = languages[0] as number;
    for (let at = 1; at < languages.length && !isInUse[best]; at++) {
      const next = languages[at] as number;
      if (isInUse[next] || (votes[next] as number) > (votes[best] as number)) best = next;
    }
    if (!isInUse[best]) inUse.push(best);
    isInUse[best] = true;
  }
  return inUse;
}

/** Language is weighed place by place, because most packs change language several times. */
export function mapLanguages(dictionary: Dictionary, text: FoldedText, hits: Hit[]): LanguageMap {
  const { sharedLanguage } = dictionary;
  const witnesses: Hit[] = [];
  let reached = 0;
  for (let index = 0; index < hits.length; index++) {
    const hit = hits[index] as Hit;
    if (hit.start < reached || !isWitness(text, hit)) continue;
    witnesses.push(hit);
    reached = hit.end;
  }

  function near(span: Span): LanguageSupport {
    const scores = dictionary.noVotes.slice();
    let best = 0;
    const centre = firstEndingAfter(witnesses, span.start);
    const last = Math.min(witnesses.length - 1, centre + REACH_IN_WORDS);
    for (let index = Math.max(0, centre - REACH_IN_WORDS); index <= last; index++) {
      const witness = witnesses[index] as Hit;
      if (witness.end > span.start && witness.start < span.end) continue;
      const distance = index < centre ? centre - index : index - centre;
      const weight = (witness.end - witness.start > 2 ? 4 : 2) / (4 + distance);
      const { languages } = witness.meaning;
      for (let at = 0; at < languages.length; at++) {
        const language = languages[at] as number;
        const score = ((scores[language] as number) += weight);
        if (score > best && language !== sharedLanguage) best = score;
      }
    }
    return { best, of: (language) => (language === sharedLanguage ? best : (scores[language] as number)) };
  }
  return { inUse: languagesInUse(dictionary, witnesses), near };
}

/** The language is one of those in use here, or there is too little text to tell. */
export function isPlausible(support: LanguageSupport, language: number): boolean {
  return support.best < TOO_LITTLE || support.of(language) >= support.best * 0.45;
}

/** No other language is clearly ahead of it. Related languages are plausible wherever one of them is. */
export function isLikely(support: LanguageSupport, language: number): boolean {
  return support.best < TOO_LITTLE || support.of(language) >= support.best * 0.8;
}
