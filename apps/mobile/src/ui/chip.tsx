import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { size, space } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  spokenLabel: string;
  icon: IconName;
  onPress: () => void;
}

/** Shows a choice, and opens the list that it is made from. */
export function Chip({ label, spokenLabel, icon, onPress }: ChipProps): ReactElement {
  const theme = useTheme();
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} feedback="fade" style={styles.target}>
      <View style={[styles.chip, { borderColor: theme.outline }]}>
        <Icon name={icon} size={18} />
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Icon name="chevronDown" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The chip is drawn smaller than the area that answers a thumb.
  target: {
    minHeight: size.target,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
    borderRadius: size.radius,
  },
  chip: {
    minHeight: 38,
    minWidth: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: size.radius,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
