import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Icon, type IconName, size, space, Text, Touchable, useTheme } from '@/ui';
import type { PhotoCapture } from './use-photo-capture';

export const SHUTTER_SIZE = 72;

interface PhotoControlsProps {
  capture: PhotoCapture;
  /** Offers typing in place of a photo. */
  onType?: () => void;
  /** For a photo of something other than ingredients. */
  shutterLabel?: string;
}

export function PhotoControls({ capture, onType, shutterLabel }: PhotoControlsProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <SideButton icon="image" label={t('scan.choosePhoto')} onPress={capture.choose} />
      <Touchable
        aria-label={shutterLabel ?? t('scan.shutter')}
        aria-busy={capture.isBusy}
        onPress={capture.take}
        disabled={!capture.isCameraLive}
        feedback="fade"
        style={[styles.shutter, { borderColor: theme.ink }, !capture.isCameraLive && styles.off]}
      >
        <View style={[styles.disc, { backgroundColor: theme.ink }]}>
          {capture.isBusy && <ActivityIndicator color={theme.ground} aria-hidden />}
        </View>
      </Touchable>
      {onType ? (
        <SideButton icon="keyboard" label={t('scan.typeIngredients')} onPress={onType} />
      ) : (
        <View style={styles.side} />
      )}
    </View>
  );
}

function SideButton({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.side}>
      <Icon name={icon} />
      <Text variant="tab" style={styles.caption}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  side: {
    flex: 1,
    minHeight: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: size.radius,
  },
  caption: { textAlign: 'center' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: size.heavyRule,
    padding: space.xs,
    outlineOffset: 2,
  },
  disc: { flex: 1, borderRadius: SHUTTER_SIZE / 2, justifyContent: 'center' },
  off: { opacity: 0.3 },
});
