import type { Box } from '@gluten/ocr';
import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import type { LabelPhoto } from '@/core';
import { useTranslation } from '@/i18n';
import { Button, Column, fitInside, MarkedPhoto, OnDark, Screen, size, space, Text } from '@/ui';
import { boxOfCrop, cropOfBox, type Edge, isWholePhoto, WHOLE_PHOTO } from './crop';
import { CropHandle } from './crop-handle';

/** Corners come last, so that they lie on top where a small box makes the handles overlap. */
const HANDLES: Edge[][] = [
  ['top'],
  ['right'],
  ['bottom'],
  ['left'],
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

interface CropEditorProps {
  photo: LabelPhoto;
  onDone: (crop: Box | null) => void;
  onCancel: () => void;
}

export function CropEditor({ photo: { uri, reading, crop: box }, onDone, onCancel }: CropEditorProps): ReactElement {
  const { t } = useTranslation();
  const [crop, setCrop] = useState(() => cropOfBox(box, reading));
  const [room, setRoom] = useState({ width: 0, height: 0 });
  // Half a handle sticks out on each side of the photo.
  const shown = fitInside(reading, { width: room.width - size.target, height: room.height - size.target });
  const newBox = isWholePhoto(crop) ? null : boxOfCrop(crop, reading);
  const picture = { uri, width: reading.width, height: reading.height, label: t('review.crop.title'), marks: [] };

  const footer = (
    <>
      <Button label={t('common.done')} onPress={() => onDone(newBox)} />
      <Button label={t('review.crop.reset')} variant="plain" disabled={!newBox} onPress={() => setCrop(WHOLE_PHOTO)} />
    </>
  );

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={t('review.crop.title')} onRequestClose={onCancel}>
      <OnDark>
        <Screen title={t('review.crop.title')} onBack={onCancel} scroll={false} footer={footer}>
          <Column>
            <Text variant="detail" tone="quiet">
              {t('review.crop.hint')}
            </Text>
          </Column>
          <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
            {shown.width > 0 && (
              <View style={styles.stage}>
                <MarkedPhoto photo={{ ...picture, crop: boxOfCrop(crop, reading) }} shown={shown} />
                {HANDLES.map((edges) => (
                  <CropHandle key={edges.join()} edges={edges} crop={crop} shown={shown} onChange={setCrop} />
                ))}
              </View>
            )}
          </View>
        </Screen>
      </OnDark>
    </Modal>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: space.xs },
  // The handles stay inside this padding, since Android gives no touches to a view outside its parent.
  stage: { position: 'absolute', padding: size.target / 2 },
});
