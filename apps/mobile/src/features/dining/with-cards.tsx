import type { ReactElement } from 'react';
import { useTranslation } from '@/i18n';
import { Button, Loading, Notice } from '@/ui';
import { useCards, type Cards } from './use-cards';

/** Draws its content once the cards have loaded. */
export function WithCards({ children }: { children: (cards: Cards) => ReactElement }): ReactElement {
  const { t } = useTranslation();
  const state = useCards();

  if (state.status === 'ready') return children(state.cards);
  if (state.status === 'loading') return <Loading label={t('common.loading')} />;
  return (
    <Notice urgent title={t('common.dictionaryUnavailable.message')}>
      <Button label={t('common.tryAgain')} variant="secondary" onPress={state.retry} />
    </Notice>
  );
}
