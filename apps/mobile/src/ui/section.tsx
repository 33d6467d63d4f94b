import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { size, space } from './tokens';

interface SectionProps {
  title: string;
  /** Sits at the end of the title's line. */
  aside?: ReactNode;
  /** Small print under the content. */
  note?: string;
  children?: ReactNode;
}

/** A heavy rule and a bold title, as on a nutrition panel. */
export function Section({ title, aside, note, children }: SectionProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.section, { borderColor: theme.ink }]}>
      <View style={styles.head}>
        <Text variant="strong" level={2} style={styles.title}>
          {title}
        </Text>
        {aside}
      </View>
      {children}
      {note ? (
        <Text variant="detail" tone="quiet" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { borderTopWidth: size.heavyRule },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: space.sm,
  },
  title: { flexShrink: 1 },
  note: { paddingTop: space.sm },
});
