import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useLargeText } from './text-scale';
import { useTheme } from './theme';
import { size, space } from './tokens';
import { Touchable } from './touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button. `plain` and `danger` have no outline. */
  variant?: 'primary' | 'secondary' | 'plain' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** For screen readers, where the label alone does not say what the button acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', disabled = false, busy = false } = props;
  const icon = useLargeText() ? undefined : props.icon;
  const theme = useTheme();
  const looks = {
    primary: { color: theme.ground, box: { backgroundColor: theme.ink, minHeight: size.mainButton } },
    secondary: { color: theme.ink, box: { borderColor: theme.ink, borderWidth: size.stroke } },
    plain: { color: theme.ink, box: null },
    danger: { color: theme.danger, box: null },
  };
  const { color, box } = looks[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={props.spokenLabel}
      aria-busy={busy}
      feedback={variant === 'primary' ? 'fade' : 'shade'}
      style={[styles.button, box, disabled && styles.disabled, props.style]}
      testID={props.testID}
    >
      {busy ? <ActivityIndicator color={color} aria-hidden /> : icon && <Icon name={icon} color={color} />}
      <Text variant="action" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Makes the button a switch, whose icon is filled while it is on. */
  checked?: boolean;
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({ icon, label, checked, color, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      style={[styles.iconButton, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      <Icon name={icon} color={color} filled={checked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: size.radius,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    outlineOffset: 2,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    width: size.target,
    height: size.target,
    borderRadius: size.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
