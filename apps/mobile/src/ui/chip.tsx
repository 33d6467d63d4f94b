import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { size, space } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  leading?: ReactNode;
  /** Set for a filter. */
  checked?: boolean;
  /** `radio` for one filter of several, `checkbox` for one that stands alone. */
  role?: 'button' | 'radio' | 'checkbox';
  /** Adds a chevron, for a chip that opens a list. */
  opensList?: boolean;
  spokenLabel?: string;
  /** Shares the width of its line with its neighbours. */
  grow?: boolean;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, icon, leading, checked, role, opensList, spokenLabel, grow } = props;
  const theme = useTheme();
  const color = checked ? theme.ground : theme.ink;
  const fill = checked ? { backgroundColor: theme.ink, borderColor: theme.ink } : { borderColor: theme.outline };
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      aria-label={spokenLabel}
      onPress={onPress}
      feedback="fade"
      style={[styles.target, grow && styles.grow]}
    >
      <View style={[styles.chip, fill, grow && styles.snug]}>
        {icon && <Icon name={icon} color={color} size={18} filled={checked} />}
        {leading}
        <Text variant="label" style={[styles.label, { color }]}>
          {label}
        </Text>
        {opensList && <Icon name="chevronDown" color={color} size={18} />}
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
  grow: { flexGrow: 1 },
  snug: { paddingHorizontal: space.xs, gap: space.xs },
  label: { flexShrink: 1 },
});
