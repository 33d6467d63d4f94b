import type { Gtin } from './gtin';

const DUPLICATE_WINDOW_MS = 10_000;

/** Reads further apart than this are separate sightings, and do not confirm each other. */
const CONFIRMATION_WINDOW_MS = 3_000;

/** Decides which camera reads become scans. Make one for each camera session. */
export class ReadGate {
  private previous: { gtin: Gtin; at: number } | null = null;
  private readonly acceptedAt = new Map<Gtin, number>();

  /** True when this read repeats the one before it, and its code was not accepted in the last ten seconds. */
  accept(gtin: Gtin, now: number): boolean {
    const isConfirmed = this.previous?.gtin === gtin && now - this.previous.at <= CONFIRMATION_WINDOW_MS;
    const isDuplicate = now - (this.acceptedAt.get(gtin) ?? -Infinity) < DUPLICATE_WINDOW_MS;
    this.previous = { gtin, at: now };
    if (!isConfirmed || isDuplicate) return false;

    this.acceptedAt.set(gtin, now);
    return true;
  }
}
