import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { Button, ProgressBar, size, space, Text, useAnnouncement, useTheme } from '@/ui';
import { useDraft } from './use-draft';

export const PHOTO_HEIGHT = 220;

/** Stands where the photo will, at the same size, so that the screen keeps still when reading ends. */
export function ReadingProgress(): ReactElement | null {
  const { t } = useTranslation();
  const theme = useTheme();
  const { draft } = useServices();
  const reading = useDraft((state) => state.reading);
  useAnnouncement(reading && t('review.reading.label'));
  if (!reading) return null;

  return (
    <View style={styles.panel}>
      <View style={[styles.frame, { backgroundColor: theme.raised }]}>
        {/* By this stage the reader has checked the file, which could have been too large to draw. */}
        {reading.stage === 'readingText' && (
          <Image
            source={{ uri: reading.uri }}
            resizeMode="contain"
            resizeMethod="resize"
            style={styles.photo}
            aria-hidden
          />
        )}
        <View style={styles.bar}>
          <ProgressBar label={t('review.reading.label')} fraction={reading.fraction} />
        </View>
      </View>
      <View style={styles.line}>
        <Text role="status" variant="label" style={styles.stage}>
          {t(`review.reading.${reading.stage}`)}
        </Text>
        <Button label={t('common.cancel')} variant="plain" onPress={draft.cancelReading} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs },
  frame: { height: PHOTO_HEIGHT, borderRadius: size.radius, overflow: 'hidden', justifyContent: 'center' },
  photo: { ...StyleSheet.absoluteFill, opacity: 0.35 },
  bar: { paddingHorizontal: space.xxl },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stage: { flex: 1 },
});
