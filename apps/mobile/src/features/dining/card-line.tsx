import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '@/services';
import { space, Text, typeStyle } from '@/ui';
import { cardLines } from './cards/card';
import type { Cards } from './use-cards';

/** Arabic and Thai reach further above and below the line than Latin letters do. */
const LINE_SPACING = 1.4;

interface CardLineProps {
  cards: Cards;
  index: number;
  variant: 'title' | 'heading';
}

/** One line of the card in large type, with the user's own language under it. */
export function CardLine({ cards, index, variant }: CardLineProps): ReactElement {
  const { staff, own } = cards;
  const mode = useSettings((settings) => settings.mode);
  const lineHeight = LINE_SPACING * typeStyle(variant).fontSize;
  return (
    <View testID="card-line" style={styles.line}>
      <Text
        variant={variant}
        lang={staff.tag}
        dir={staff.rightToLeft ? 'rtl' : 'ltr'}
        style={[styles.anyScript, { lineHeight }, staff.rightToLeft && styles.rightToLeft]}
      >
        {cardLines(staff, mode)[index]}
      </Text>
      {own !== staff && (
        <Text variant="detail" tone="quiet">
          {cardLines(own, mode)[index]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.xs },
  // Letter spacing breaks joined scripts.
  anyScript: { letterSpacing: 0 },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
});
