import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, Screen } from '@/ui';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common.appName')}
      footer={<Button label={t('appFrame.notFound.action')} icon="scan" onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState icon="search" title={t('appFrame.notFound.title')} message={t('appFrame.notFound.message')} />
    </Screen>
  );
}
