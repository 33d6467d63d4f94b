import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Button, Column, Loading, space, useTheme } from '@/ui';

/** Covers the picture while the catalogue is slow to answer. */
export function LookupProgress({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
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
