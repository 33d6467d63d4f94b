import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '@/services';
import { space, Text } from '@/ui';
import { cardLines } from './cards';
import { useCards } from './use-cards';

/** One line of the card in large type, with the user's own language under it. The first is the largest. */
export function CardLine({ index }: { index: number }): ReactElement {
  const { staffCard, ownCard } = useCards();
  const mode = useSettings((settings) => settings.mode);
  return (
    <View testID="card-line" style={styles.line}>
      <Text
        variant={index === 0 ? 'title' : 'heading'}
        lang={staffCard.tag}
        dir={staffCard.rightToLeft ? 'rtl' : 'ltr'}
        style={[styles.anyScript, staffCard.rightToLeft && styles.rightToLeft]}
      >
        {cardLines(staffCard, mode)[index]}
      </Text>
      {ownCard !== staffCard && (
        <Text variant="detail" tone="quiet">
          {cardLines(ownCard, mode)[index]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.xs },
  // Letter spacing breaks joined scripts, and Thai marks reach above the line.
  anyScript: { letterSpacing: 0, paddingTop: space.xs },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
