import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Icon } from './icon';
import { fitInside, MarkedPhoto, type Photo } from './marked-photo';
import { darkPalette } from './palettes';
import { PhotoViewer } from './photo-viewer';
import { useTheme } from './theme';
import { size, space } from './tokens';
import { Touchable } from './touchable';

interface ZoomablePhotoProps extends Photo {
  maxHeight?: number;
}

/** A label photo with its matches marked. It fills its parent's width, and opens full screen when pressed. */
export function ZoomablePhoto({ maxHeight = 260, ...photo }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [frameWidth, setFrameWidth] = useState(0);
  const [open, setOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={t('common.enlarge', { name: photo.label })}
        onPress={() => setOpen(true)}
        onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
        feedback="fade"
        style={[styles.frame, { backgroundColor: theme.raised }]}
      >
        <MarkedPhoto photo={photo} shown={fitInside(photo, { width: frameWidth, height: maxHeight })} />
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
