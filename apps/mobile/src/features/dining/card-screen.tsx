import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/services';
import { goBack, Screen, size, space, Text, useTheme } from '@/ui';
import { CardLine } from './card-line';
import { cardLines } from './cards/card';
import type { Cards } from './use-cards';
import { WithCards } from './with-cards';

/** Has nothing to press but the way back, since the phone is handed to a stranger. */
export function CardScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('dining.card.title')} onBack={() => goBack('/dining')}>
      <WithCards>{(cards) => <CardLines cards={cards} />}</WithCards>
      <Text variant="detail" tone="quiet">
        {t('dining.card.localFoods')} {t('dining.card.modelWritten')}
      </Text>
    </Screen>
  );
}

function CardLines({ cards }: { cards: Cards }): ReactElement {
  const theme = useTheme();
  const mode = useSettings((settings) => settings.mode);
  const firstRule = { borderColor: theme.ink, borderTopWidth: size.heavyRule };

  return (
    <View>
      {cardLines(cards.staff, mode).map((line, index) => (
        <View key={line} style={[styles.line, index === 0 ? firstRule : { borderColor: theme.hairline }]}>
          <CardLine cards={cards} index={index} variant={index === 0 ? 'title' : 'heading'} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ line: { borderTopWidth: StyleSheet.hairlineWidth, paddingVertical: space.md } });
