import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useTranslation } from '@/i18n';
import { Button, EmptyState, Screen, ThemeProvider } from '@/ui';

/** Starts the app afresh, since React remembers a screen whose script failed to load. */
export function CrashScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeProvider>
      <Screen
        title={t('common.appName')}
        footer={<Button label={t('common.tryAgain')} onPress={() => void reloadAppAsync()} />}
      >
        <EmptyState icon="alert" title={t('appFrame.crash.title')} message={t('appFrame.crash.message')} />
      </Screen>
    </ThemeProvider>
  );
}
