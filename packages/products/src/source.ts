import type { Gtin, GtinCandidates } from './gtin';
import type { ProductRecord } from './record';

/** Why a catalogue gave no answer. None of these says anything about the product. */
export type LookupFailure =
  /** No network, no whole reply in time, or a server error. */
  | 'couldNotAsk'
  /** HTTP 429 or 403. */
  | 'busy'
  /** Something answered, but not with a record: a captive portal, or a malformed or oversized reply. */
  | 'badReply'
  | 'noCatalogue';

export interface Found {
  status: 'found';
  record: ProductRecord;
  /** ISO 8601. Set by a cache: an owner's undated record counts its age from here. */
  fetchedAt?: string;
  /** The typed code may also be another product's, so the user must confirm the name. */
  ambiguous?: boolean;
}

export type Lookup = Found | { status: 'notFound' } | { status: LookupFailure };

export interface ProductSource {
  /** Failures are values: this does not reject. */
  lookup(gtin: Gtin): Promise<Lookup>;
}

/**
 * Asks about each reading of a code. A record beats a failure, and a failure beats "not found". A record is ambiguous
 * unless the other reading is known to be no product's, which a failed look-up does not show.
 */
export async function lookupCandidates<Outcome extends Lookup>(
  gtins: GtinCandidates,
  lookup: (gtin: Gtin) => Promise<Outcome>,
): Promise<Outcome> {
  if (gtins.length === 1) return lookup(gtins[0]);

  const [first, second] = await Promise.all([lookup(gtins[0]), lookup(gtins[1])]);
  const [best, other]: [Outcome, Outcome] =
    first.status === 'found' || second.status === 'notFound' ? [first, second] : [second, first];
  return best.status === 'found' && other.status !== 'notFound' ? { ...best, ambiguous: true } : best;
}
