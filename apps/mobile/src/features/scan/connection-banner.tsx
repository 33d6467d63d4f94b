import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useTranslation } from '@/i18n';
import { useOfflineReadiness } from '@/platform/web-shell';
import { useServices } from '@/services';
import { Icon, Notice, size, space, Text, useLargeText, useTheme } from '@/ui';

const READY_SHOWN_MS = 4_000;

/** Says what works without the network, and claims nothing that the device can in fact still do. */
export function ConnectionBanner(): ReactElement {
  const { t } = useTranslation();
  const { connection, packs } = useServices();
  const status = useStore(connection, (state) => state.status);
  const hasPacks = useStore(packs.store, (state) => state.packs.some((pack) => pack.installed));
  const isLargeText = useLargeText();
  const isWhole = useOfflineReadiness().state === 'ready';

  useEffect(() => {
    if (status === 'offline') void packs.refresh();
  }, [status, packs]);

  function describeOffline(): { title: string; message?: string } {
    if (!isWhole)
      return { title: t('scan.connection.offlineWithoutReader'), message: t('scan.connection.typeInstead') };
    if (hasPacks) return { title: t('scan.connection.offlineWithPacks') };
    return {
      title: t('scan.connection.offline'),
      message: isLargeText ? undefined : t('scan.connection.savedStillWork'),
    };
  }

  return (
    <>
      <View role="status">
        {status === 'offline' && <Notice icon="offline" {...describeOffline()} />}
        {status === 'noServer' && <Notice title={t('scan.connection.noServer')} />}
      </View>
      {status !== 'offline' && <DownloadProgress />}
    </>
  );
}

/** Seen on a first visit only: the download's progress, and then for a moment that it has finished. */
function DownloadProgress(): ReactElement | null {
  const { t } = useTranslation();
  const theme = useTheme();
  const { state, progress } = useOfflineReadiness();
  const [isNews, setNews] = useState(state !== 'ready');

  useEffect(() => {
    if (state !== 'ready') return undefined;
    const timer = setTimeout(() => setNews(false), READY_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [state]);

  if (!isNews || (state !== 'preparing' && state !== 'ready')) return null;
  const percent = Math.floor(100 * progress);
  return (
    <View style={[styles.pill, { backgroundColor: theme.raised }]}>
      <Icon name={state === 'ready' ? 'check' : 'download'} size={18} />
      <Text variant="detail" style={styles.words}>
        {state === 'ready' ? t('scan.connection.ready') : t('scan.connection.preparing', { percent })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: size.radius,
  },
  words: { flexShrink: 1 },
});
