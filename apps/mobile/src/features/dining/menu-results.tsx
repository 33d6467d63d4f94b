import type { Engine } from '@gluten/engine';
import { memo, useCallback, useEffect, useState, type ReactElement } from 'react';
import { MAX_TEXT_LENGTH } from '@/core';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { Button, Loading, Notice } from '@/ui';
import { DishGroup } from './dish-group';

const OUTCOMES = ['namesGluten', 'usuallyGluten', 'ask'] as const;

export const MenuResults = memo(function MenuResults({ menu }: { menu: string }): ReactElement | null {
  const { t } = useTranslation();
  const { loadEngine } = useServices();
  const [engine, setEngine] = useState<Engine | 'loading' | 'unavailable'>('loading');
  const load = useCallback(() => void loadEngine().then(setEngine, () => setEngine('unavailable')), [loadEngine]);
  useEffect(load, [load]);

  if (menu.trim() === '') return null;
  if (menu.length > MAX_TEXT_LENGTH) return <Notice urgent title={t('doubts.tooLong.reason')} />;
  if (engine === 'loading') return <Loading label={t('common.loading')} />;
  if (engine === 'unavailable') {
    return (
      <Notice
        urgent
        title={t('common.dictionaryUnavailable.title')}
        message={t('common.dictionaryUnavailable.message')}
      >
        <Button label={t('common.tryAgain')} variant="secondary" onPress={load} />
      </Notice>
    );
  }

  const dishes = engine.checkMenu(menu);
  return (
    <>
      {OUTCOMES.map((outcome) => (
        <DishGroup
          key={outcome}
          outcome={outcome}
          menu={menu}
          dishes={dishes.filter((dish) => dish.outcome === outcome)}
        />
      ))}
    </>
  );
});
