import { depthIn } from '../geometry';
import type { Track } from '../track';
import type { Box, Point } from '../types';
import type { Clearance } from './row';

/** In heights of type. A word space and half a letter would show in this much room. */
const SIDE_ROOM = 0.7;
/** Without pixels, a half-visible word goes unnoticed, since readers leave it out. */
const BLIND_SIDE_ROOM = 1.5;
const TRIMMED_MARGIN = 1.5;
/** In row pitches from a row's centre. Another row would show in this much room. */
const ROW_ROOM = 1.05;
const BLIND_ROW_ROOM = 1.6;
const STROKES_OF_A_ROW = 3;

/** What the print is seen through: the photo, or the user's crop. */
export interface Frame {
  box: Box;
  /** Where the edge cuts print. Null when that is not known. */
  ink: readonly Point[] | null;
}

type Clearances = Record<'start' | 'end' | 'above' | 'below', Clearance>;

/** Returns a function from a row's index in the block to how it stands to the frame. */
export function measureClearances(tracks: Track[], pitch: number, frame: Frame): (index: number) => Clearances {
  const backwards = tracks.map((track) => track.reversed());
  const isTrimmed = [tracks, backwards].every((side) => side.some((track) => lacksRoom(track, TRIMMED_MARGIN, frame)));

  function atEnd(track: Track | undefined): Clearance {
    if (!track) return 'clear';
    if (frame.ink?.some((point) => touchesEnd(track, point))) return 'cut';
    if (!lacksRoom(track, frame.ink ? SIDE_ROOM : BLIND_SIDE_ROOM, frame)) return 'clear';
    return isTrimmed ? 'tight' : 'near';
  }

  /** `side` is 1 for below and -1 for above. */
  function beyond(track: Track | undefined, side: 1 | -1): Clearance {
    if (!track) return 'clear';
    const width = Math.max(...tracks.map(({ length }) => length));
    const strokes = (frame.ink ?? []).filter((point) => {
      const { along, across } = track.locate(point);
      return along > -track.height && along < width && side * across > 0.65 * track.height && side * across < 2 * pitch;
    });
    if (strokes.length >= STROKES_OF_A_ROW) return 'cut';

    const room = side * pitch * (frame.ink ? ROW_ROOM : BLIND_ROW_ROOM);
    const probes = [track.at(track.height, room), track.at(track.length - track.height, room)];
    if (probes.every((point) => depthIn(frame.box, point) > 0)) return 'clear';
    return isTrimmed ? 'tight' : 'near';
  }

  return (index) => ({
    start: atEnd(backwards[index]),
    end: atEnd(tracks[index]),
    above: index === 0 ? beyond(tracks[index], -1) : 'clear',
    below: index === tracks.length - 1 ? beyond(tracks[index], 1) : 'clear',
  });
}

function lacksRoom(track: Track, room: number, { box }: Frame): boolean {
  // Two probes, since a slanted row leaves the frame by its top or its foot first.
  const probes = [-0.2, 0.2].map((across) => track.at(track.length + room * track.height, across * track.height));
  return probes.some((point) => depthIn(box, point) < 0);
}

function touchesEnd(track: Track, point: Point): boolean {
  const { along, across } = track.locate(point);
  const past = (along - track.length) / track.height;
  return past > -0.5 && past < 2 && Math.abs(across) < 0.35 * track.height;
}
