import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useLargeText } from './text-scale';
import { useTheme } from './theme';
import { size, space } from './tokens';
import { Touchable } from './touchable';

/** Five chips on a small phone have room for two digits beside a shape. */
const LARGEST_COUNT_BESIDE_SHAPE = 99;

interface Filter {
  name: string;
  shape: ReactNode;
  count: number;
  checked: boolean;
  onPress: () => void;
}

/** Shapes with counts, so that they fit one line in any language. The chosen ones are named under it. */
export function FilterChips({ label, filters }: { label: string; filters: readonly Filter[] }): ReactElement {
  const theme = useTheme();
  const largeText = useLargeText();
  const stacked = largeText || filters.some(({ count }) => count > LARGEST_COUNT_BESIDE_SHAPE);
  const chosen = filters.filter(({ checked }) => checked).map(({ name }) => name);

  return (
    <View style={styles.filters}>
      <View role="group" aria-label={label} style={styles.chips}>
        {filters.map(({ name, shape, count, checked, onPress }) => (
          <Touchable
            key={name}
            role="checkbox"
            aria-checked={checked}
            aria-label={name}
            onPress={onPress}
            feedback={checked ? 'fade' : 'shade'}
            style={[
              styles.chip,
              !stacked && styles.sideBySide,
              checked ? { backgroundColor: theme.ink, borderColor: theme.ink } : { borderColor: theme.outline },
            ]}
          >
            {shape}
            <Text variant={largeText ? 'action' : 'label'} style={checked && { color: theme.ground }}>
              {count}
            </Text>
          </Touchable>
        ))}
      </View>
      {chosen.length > 0 && <Text variant="label">{chosen.join(' · ')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm },
  chips: { flexDirection: 'row', gap: space.sm },
  chip: {
    flex: 1,
    minHeight: size.target,
    paddingVertical: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.radius,
    borderWidth: 1,
    outlineOffset: 2,
  },
  sideBySide: { flexDirection: 'row', gap: space.xs },
});
