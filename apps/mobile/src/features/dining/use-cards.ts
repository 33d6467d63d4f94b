import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/services';
import type { Card } from './cards/card';

export interface Cards {
  all: readonly Card[];
  /** The one that is shown to the staff. */
  staff: Card;
  /** The one in the user's own language. It may be the staff's too. */
  own: Card;
}

type CardsState =
  { status: 'loading' } | { status: 'unavailable'; retry: () => void } | { status: 'ready'; cards: Cards };

type CardsModule = typeof import('./cards');

/** Lets a second screen draw its card at once. */
let loadedModule: CardsModule | null = null;

/** Loads the cards' text with the first screen that shows it, outside the app's first script. */
export function useCards(): CardsState {
  const { i18n } = useTranslation();
  const chosen = useSettings((settings) => settings.cardLanguage);
  const [source, setSource] = useState<CardsModule | 'loading' | 'unavailable'>(loadedModule ?? 'loading');

  const load = useCallback((): void => {
    import('./cards').then(
      (module) => {
        loadedModule = module;
        setSource(module);
      },
      () => setSource('unavailable'),
    );
  }, []);
  useEffect(load, [load]);

  if (source === 'loading') return { status: source };
  if (source === 'unavailable') return { status: source, retry: load };
  const { CARDS, findCard } = source;
  return {
    status: 'ready',
    cards: { all: CARDS, staff: findCard(chosen, i18n.language), own: findCard(i18n.language) },
  };
}
