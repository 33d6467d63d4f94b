import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraProps } from './types';

const PRODUCT_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'qr', 'datamatrix'] };
const JPEG_QUALITY = 0.92;

export function Camera({ ref, torch, onRead, onReady, onFailure }: CameraProps): ReactElement {
  const view = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!view.current) throw new Error('The camera is closed.');
      const { uri } = await view.current.takePictureAsync({ quality: JPEG_QUALITY, shutterSound: false });
      return uri;
    },
  }));

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={PRODUCT_CODES}
      // Always set, since Android restarts the camera whenever scanning is switched on or off.
      onBarcodeScanned={({ type, data }) => onRead?.({ type, data })}
      // expo-camera cannot tell whether there is a torch, and ignores the setting where there is none.
      onCameraReady={() => onReady({ hasTorch: true })}
      onMountError={onFailure}
    />
  );
}
