import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OnDark, Screen, Text } from '@/ui';

interface CameraScreenProps {
  title: string;
  /** Shows the title and a back arrow. Without it the picture reaches the top, and only screen readers get the title. */
  onBack?: () => void;
  inTabs?: boolean;
  controls: ReactNode;
  children: ReactNode;
}

/** A dark screen with the picture above, and the controls below and clear of the keyboard. */
export function CameraScreen({ title, onBack, inTabs, controls, children }: CameraScreenProps): ReactElement {
  return (
    <OnDark>
      <LightStatusBar />
      <Screen scroll={false} inTabs={inTabs} title={onBack && title} onBack={onBack} footer={controls}>
        {!onBack && (
          <Text level={1} style={styles.unseen}>
            {title}
          </Text>
        )}
        <View style={styles.picture}>{children}</View>
      </Screen>
    </OnDark>
  );
}

function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  picture: { flex: 1, overflow: 'hidden' },
});
