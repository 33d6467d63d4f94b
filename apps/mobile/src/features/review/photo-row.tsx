import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, size, space, Text, Touchable, useLargeText } from '@/ui';

/** As tall as the three actions beside it. */
export const PHOTO_HEIGHT = 3 * size.target + 2 * space.sm;

/** A thumbnail with its actions beside it, which leaves room for the text on a small phone. */
export function PhotoRow({ picture, children }: { picture: ReactNode; children: ReactNode }): ReactElement {
  const isStacked = useLargeText();
  return (
    <View style={[styles.row, !isStacked && styles.sideBySide]}>
      <View style={!isStacked && styles.half}>{picture}</View>
      <View style={[styles.actions, !isStacked && styles.half]}>{children}</View>
    </View>
  );
}

interface PhotoActionProps {
  icon: IconName;
  label: string;
  spokenLabel?: string;
  onPress: () => void;
}

export function PhotoAction({ icon, label, spokenLabel, onPress }: PhotoActionProps): ReactElement {
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={20} />
      <Text variant="label" style={styles.half}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  actions: { gap: space.sm },
  action: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.sm,
    borderRadius: size.radius,
  },
});
