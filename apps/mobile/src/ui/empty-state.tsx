import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { space } from './tokens';
import { useShortWindow } from './use-short-window';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const isShort = useShortWindow();
  return (
    <View style={[styles.state, { paddingVertical: isShort ? space.md : space.xl }]}>
      <Icon name={icon} size={isShort ? 32 : 64} />
      <Text variant="heading" level={2} style={[styles.words, styles.title]}>
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  words: { textAlign: 'center', maxWidth: 400, width: '100%' },
  title: { marginTop: space.sm },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.lg },
});
