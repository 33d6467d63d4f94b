import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { typeStyle, useLargeText } from './text-scale';
import { useTheme } from './theme';
import { size, space, typeScale } from './tokens';
import { useAnnouncement } from './use-announcement';

interface FieldProps extends TextInputProps {
  label: string;
  /** For a search box, whose icon and placeholder say what it is. Screen readers still get the label. */
  hideLabel?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string | null;
  /** Sits inside the box, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, icon, hint, error, trailing, style, ...input }: FieldProps): ReactElement {
  const theme = useTheme();
  const largeText = useLargeText();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);

  const activeColor = error ? theme.danger : theme.link;
  const border = focused || error ? { borderColor: activeColor, borderWidth: size.stroke, padding: 0 } : null;
  const note = error || hint;
  const multiline = { minHeight: largeText ? 240 : 120, textAlignVertical: 'top' } as const;

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, { backgroundColor: theme.raised, borderColor: theme.outline }, border]}>
        {icon && !largeText && (
          <View style={styles.icon}>
            <Icon name={icon} color={theme.quiet} size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          {...{ 'aria-invalid': Boolean(error), 'aria-describedby': note ? noteId : undefined }}
          placeholderTextColor={theme.quiet}
          keyboardAppearance={theme.scheme}
          maxFontSizeMultiplier={typeScale.body.maxScale}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[typeStyle('body'), styles.input, input.multiline && multiline, { color: theme.ink }, style]}
        />
        {trailing}
      </View>
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant={error ? 'label' : 'detail'}
          tone={error ? 'danger' : 'quiet'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  // The padding makes way for the thicker border of a focused box, so the text stays still.
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: size.radius, borderWidth: 1, padding: 1 },
  icon: { paddingStart: space.md },
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    padding: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
