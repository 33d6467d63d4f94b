import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { space } from './tokens';

/** `fraction` runs from 0 to 1. The label is for screen readers. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const theme = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: theme.hairline }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: theme.ink }]} />
    </View>
  );
}

/** A wait of unknown length, centred in the space that it is given. It has no verdict's colour. */
export function Loading({ label }: { label: string }): ReactElement {
  const theme = useTheme();
  return (
    <View role="status" style={styles.loading}>
      <ActivityIndicator size="large" color={theme.ink} aria-hidden />
      <Text tone="quiet" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden' },
  fill: { height: '100%' },
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xl },
  label: { textAlign: 'center' },
});
