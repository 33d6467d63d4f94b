import { pageText, PhotoError, type PhotoErrorCode, type TextRecogniser } from '@gluten/ocr';
import { createStore } from 'zustand/vanilla';

interface MenuDraft {
  text: string;
  /** From 0 to 1 while a photo is read. */
  progress: number | null;
  /** Why the last photo added nothing. */
  problem: Exclude<PhotoErrorCode, 'cancelled'> | 'noText' | null;
}

/** The menu in hand. It lasts until the app closes, so the user can show the card and come back. It is not stored. */
export const menuDraft = createStore<MenuDraft>(() => ({ text: '', progress: null, problem: null }));

let reading: AbortController | null = null;

export function setMenuText(text: string): void {
  menuDraft.setState({ text, problem: null });
}

export function cancelMenuReading(): void {
  reading?.abort();
  menuDraft.setState({ progress: null });
}

/** Adds a photo's text under what is there, since a menu has several pages. */
export async function addMenuPhoto(recogniser: TextRecogniser, uri: string): Promise<void> {
  reading?.abort();
  reading = new AbortController();
  const { signal } = reading;
  const publish = (changes: Partial<MenuDraft>): void => {
    if (!signal.aborted) menuDraft.setState(changes);
  };

  publish({ progress: 0, problem: null });
  try {
    const page = await recogniser.recognise(uri, {
      signal,
      onProgress: ({ fraction }) => publish({ progress: fraction }),
    });
    const found = pageText(page).trim();
    publish(found ? { text: `${menuDraft.getState().text}\n${found}`.trim() } : { problem: 'noText' });
  } catch (error) {
    const code = error instanceof PhotoError ? error.code : 'readerFailed';
    if (code !== 'cancelled') publish({ problem: code });
  }
  publish({ progress: null });
}
