import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Button, Column, Loading, space, useTheme } from '@/ui';

/** Most look-ups end sooner than this, and should not flash a spinner. */
const SHOW_AFTER_MS = 200;

/** Covers the picture while the catalogue is slow to answer. */
export function LookupProgress({ onCancel }: { onCancel: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isSlow) return null;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: theme.ground }]}>
      <Loading label={t('scan.lookingUp')} />
      <Column style={styles.action}>
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ action: { paddingBottom: space.md } });
