import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useLargeText } from './text-scale';
import { useTheme } from './theme';
import { size, space } from './tokens';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  title?: string;
  message?: string;
  icon?: IconName;
  /** Something failed: screen readers say it at once. */
  urgent?: boolean;
  /** Buttons, under the words. */
  children?: ReactNode;
}

/** A remark within a screen. It stays grey, because colour belongs to verdicts. */
export function Notice({ title, message, icon, urgent = false, children }: NoticeProps): ReactElement {
  const theme = useTheme();
  const largeText = useLargeText();
  useAnnouncement(urgent ? (title ?? message) : null);
  return (
    <View style={[styles.notice, { backgroundColor: theme.raised }]}>
      <View role={urgent ? 'alert' : undefined} style={styles.line}>
        {!largeText && <Icon name={icon ?? (urgent ? 'alert' : 'info')} size={20} />}
        <View style={styles.words}>
          {title ? <Text variant="label">{title}</Text> : null}
          {message ? <Text variant="detail">{message}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: size.radius, padding: space.md, gap: space.md },
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
});
