import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeStyle } from './text-scale';
import { useTheme } from './theme';
import { typeScale, type TextVariant } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: 'ink' | 'quiet' | 'link' | 'danger';
  /** Makes the text a heading that screen readers can jump to. */
  level?: 1 | 2 | 3;
  /** The text's language, where it is not the interface's. */
  lang?: string;
  dir?: 'auto' | 'ltr' | 'rtl';
}

export function Text({ variant = 'body', tone = 'ink', level, style, ...rest }: TextProps): ReactElement {
  const theme = useTheme();
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  return (
    <NativeText
      maxFontSizeMultiplier={typeScale[variant].maxScale}
      accessibilityLanguage={rest.lang}
      style={[styles.text, typeStyle(variant), { color: theme[tone] }, style]}
      {...heading}
      {...rest}
    />
  );
}

// Without this, a browser lets a long word push the text out of its row.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
