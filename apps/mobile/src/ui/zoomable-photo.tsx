import type { Box } from '@gluten/ocr';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Icon } from './icon';
import { MarkedPhoto, type Photo } from './marked-photo';
import { darkPalette } from './palettes';
import { PhotoViewer } from './photo-viewer';
import { useTheme } from './theme';
import { size, space } from './tokens';
import { Touchable } from './touchable';
import { previewOf } from './zoom';

interface ZoomablePhotoProps extends Photo {
  maxHeight?: number;
  /** The part that the preview is centred on and enlarged to. Without it, the whole photo is shown. */
  focus?: Box | null;
}

/** A label photo with its matches marked. It fills its parent's width, and opens full screen when pressed. */
export function ZoomablePhoto({ maxHeight = 260, focus, ...photo }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [frameWidth, setFrameWidth] = useState(0);
  const [open, setOpen] = useState(false);
  const { frame, shown, x, y } = previewOf(photo, focus ?? null, { width: frameWidth, height: maxHeight });

  return (
    <>
      <Touchable
        aria-label={t('common.enlarge', { name: photo.label })}
        onPress={() => setOpen(true)}
        onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
        feedback="fade"
        style={[styles.frame, { backgroundColor: theme.raised, borderColor: theme.hairline, height: frame.height }]}
      >
        <View style={{ transform: [{ translateX: x }, { translateY: y }] }}>
          <MarkedPhoto photo={photo} shown={shown} />
        </View>
        <View style={styles.hint}>
          <Icon name="expand" color={darkPalette.ink} size={16} />
        </View>
      </Touchable>
      {open && <PhotoViewer photo={photo} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: size.target,
    borderRadius: size.radius,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  hint: {
    position: 'absolute',
    end: space.xs,
    bottom: space.xs,
    padding: 6,
    borderRadius: size.radius - space.xs,
    backgroundColor: darkPalette.scrim,
  },
});
