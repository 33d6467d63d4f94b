import type { Engine } from '@gluten/engine';
import { memo, useCallback, useEffect, useState, type ReactElement } from 'react';
import { MAX_TEXT_LENGTH } from '@/core';
import { useTranslation } from '@/i18n';
import { useServices, useSettings } from '@/services';
import { Button, Loading, Notice } from '@/ui';
import { checkDishes } from './check-dishes';
import { DishList } from './dish-list';

export const MenuResults = memo(function MenuResults({ menu }: { menu: string }): ReactElement {
  const { t } = useTranslation();
  const { loadEngine } = useServices();
  const mode = useSettings((settings) => settings.mode);
  const [engine, setEngine] = useState<Engine | 'loading' | 'unavailable'>('loading');
  const load = useCallback(() => void loadEngine().then(setEngine, () => setEngine('unavailable')), [loadEngine]);
  useEffect(load, [load]);

  if (menu.trim() === '') return <Notice title={t('dining.menu.intro')} message={t('dining.menu.neverClear')} />;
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

  return <DishList dishes={checkDishes(engine, menu, mode)} />;
});
