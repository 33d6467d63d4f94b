import type { Quad } from '@gluten/ocr';
import { useEffect, useState } from 'react';
import type { DraftState } from '@/core';
import { useServices } from '@/services';

const TYPING_PAUSE_MS = 250;

interface Mark {
  photoId: string | undefined;
  quad: Quad;
  severity: 'gluten' | 'caution';
}

/** Where the text's matches are printed on the photos. They follow edits, after a pause in the typing. */
export function usePhotoMarks(): Mark[] {
  const { draft, history } = useServices();
  const [marks, setMarks] = useState<Mark[]>([]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function locate({ photos, text, analysis }: DraftState): Promise<void> {
      if (photos.length === 0) return;
      const alarms = (analysis?.matches ?? []).flatMap(({ severity, start, end }) =>
        severity === 'safe' ? [] : { severity, start, end },
      );
      const places = await history.locate(photos, text, alarms);
      setMarks(
        alarms.flatMap(({ severity }, index) =>
          (places[index] ?? []).map(({ page, quad }) => ({ photoId: photos[page]?.id, quad, severity })),
        ),
      );
    }

    void locate(draft.store.getState());
    const stop = draft.store.subscribe((state, before) => {
      if (state.analysis === before.analysis) return;
      clearTimeout(timer);
      timer = setTimeout(() => locate(state), state.photos === before.photos ? TYPING_PAUSE_MS : 0);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [draft, history]);

  return marks;
}
