// The app as a user drives it on a phone.
import { act, configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { BarcodeScanningResult } from 'expo-camera';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { device, networkState } from './device';

configure({ asyncUtilTimeout: 15_000 });

export async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

export async function launch() {
  render(<ExpoRoot context={getMockContext('src/app')} location="/" />);
  await setAppState('active');
}

export async function onboard(mode: 'Strict' | 'Standard' = 'Strict') {
  await launch();
  for (let panel = 0; panel < 3; panel++) await press('Next');
  await press(new RegExp(`^${mode}`), 'radio');
  await press('Allow the camera');
  await screen.findByRole('radio', { name: 'Barcode' });
}

export async function goOffline() {
  device.isOnline = false;
  await act(async () => device.networkListeners.forEach((listener) => listener(networkState())));
}

export function verdict() {
  return screen.findByTestId('verdict');
}

export async function scanBarcode(data: string, type = 'ean13') {
  await screen.findByTestId('camera-live');
  for (let frame = 0; frame < 2; frame++) {
    await act(async () => device.camera!.onBarcodeScanned!({ type, data } as BarcodeScanningResult));
  }
  return verdict();
}

export async function typeBarcode(digits: string) {
  await userEvent.paste(screen.getByLabelText('Barcode number'), digits);
  await press('Look up');
}

export async function photograph(print: typeof device.print) {
  device.print = print;
  await press('Label photo', 'radio');
  await press('Take a photo of the ingredients');
  await screen.findByLabelText('Ingredients');
  await waitFor(() => expect(screen.queryByLabelText('Reading the photo')).toBeNull());
}

export async function analyse(text?: string) {
  if (text) await userEvent.paste(await screen.findByLabelText('Ingredients'), text);
  await press('Analyse');
  return verdict();
}

export async function checkText(text: string) {
  await press('Label photo', 'radio');
  await press('Type or paste');
  return analyse(text);
}
