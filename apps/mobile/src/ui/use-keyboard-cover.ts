import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

interface KeyboardCover {
  open: boolean;
  /** How much of the page a browser's keyboard hides. On phones `KeyboardAvoidingView` makes the room. */
  browserCover: number;
}

const CLOSED: KeyboardCover = { open: false, browserCover: 0 };

function watchBrowser(onChange: (cover: KeyboardCover) => void): () => void {
  const viewport = window.visualViewport;
  function measure(): void {
    if (!viewport) return;
    // Multiplying by the scale keeps a pinch zoom from counting as a keyboard.
    const hidden = Math.round(window.innerHeight - viewport.height * viewport.scale);
    onChange(hidden > 1 ? { open: true, browserCover: hidden } : CLOSED);
  }
  viewport?.addEventListener('resize', measure);
  return () => viewport?.removeEventListener('resize', measure);
}

function watchPhone(onChange: (cover: KeyboardCover) => void): () => void {
  // Android sends no "will" events.
  const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
  const shown = Keyboard.addListener(`keyboard${moment}Show`, () => onChange({ open: true, browserCover: 0 }));
  const hidden = Keyboard.addListener(`keyboard${moment}Hide`, () => onChange(CLOSED));
  return () => {
    shown.remove();
    hidden.remove();
  };
}

export function useKeyboardCover(): KeyboardCover {
  const [cover, setCover] = useState(CLOSED);
  useEffect(() => (Platform.OS === 'web' ? watchBrowser(setCover) : watchPhone(setCover)), []);
  return cover;
}
