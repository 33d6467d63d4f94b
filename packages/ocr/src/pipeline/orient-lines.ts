import { angleBetween } from '../geometry';
import type { Track } from '../track';
import type { LineReading } from './read-line';

const SAMPLE_LINES = 4;
/** A sample is this many heights of type long. */
const SAMPLE_LENGTH = 8;
const SURELY_UPRIGHT = 0.95;
const CLEAR_LEAD = 0.35;

type Read = (track: Track) => Promise<LineReading>;

/** The detector cannot tell which way a line runs. Each set of parallel lines is settled by reading samples both ways. */
export async function orientLines(tracks: readonly Track[], read: Read): Promise<Track[]> {
  const oriented: Track[] = [];
  for (const group of groupParallel(tracks)) {
    const upsideDown = await isUpsideDown(group, read);
    oriented.push(...group.map((track) => (upsideDown ? track.reversed() : track)));
  }
  return oriented;
}

/** Each group runs one way, with its longest lines first. */
function groupParallel(tracks: readonly Track[]): Track[][] {
  const groups: { angle: number; members: Track[] }[] = [];
  for (const track of [...tracks].sort((a, b) => b.length / b.height - a.length / a.height)) {
    const group = groups.find(({ angle }) => angleBetween(2 * angle, 2 * track.angle) < Math.PI / 2);
    if (!group) groups.push({ angle: track.angle, members: [track] });
    else group.members.push(angleBetween(group.angle, track.angle) < Math.PI / 2 ? track : track.reversed());
  }
  return groups.map(({ members }) => members);
}

async function isUpsideDown(group: Track[], read: Read): Promise<boolean> {
  let lead = 0;
  for (const track of group.slice(0, SAMPLE_LINES)) {
    const half = Math.min(track.length, SAMPLE_LENGTH * track.height) / 2;
    const sample = track.slice(track.length / 2 - half, track.length / 2 + half);
    const forwards = await read(sample);
    if (lead >= 0 && forwards.confidence > SURELY_UPRIGHT && forwards.line.text.length >= 10) return false;
    lead += forwards.confidence - (await read(sample.reversed())).confidence;
    if (Math.abs(lead) > CLEAR_LEAD) break;
  }
  return lead < 0;
}
