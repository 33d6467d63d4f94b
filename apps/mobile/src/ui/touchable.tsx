import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** `shade` suits a control with no fill of its own, and `fade` a filled one. */
  feedback?: 'shade' | 'fade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be pressed: it shows the press, and works by keyboard. */
export function Touchable({ role = 'button', feedback = 'shade', style, ...rest }: TouchableProps): ReactElement {
  const theme = useTheme();
  const pressedStyle = feedback === 'shade' ? { backgroundColor: theme.pressed } : { opacity: 0.72 };

  // React Native for Web answers the space bar on buttons only, but users expect it on radios and switches too.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || role === 'button' || rest.disabled) return;
    event.preventDefault();
    rest.onPress();
  }

  return (
    <Pressable
      role={role}
      style={({ pressed }) => [{ outlineColor: theme.link }, style, pressed && pressedStyle]}
      {...{ onKeyDown }}
      {...rest}
    />
  );
}
