import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/services';
import { goBack, Screen, size, space, Text, useTheme } from '@/ui';
import { CardLine } from './card-line';
import { cardLines } from './cards';
import { useCards } from './use-cards';

/** Has nothing to press but the way back, since the phone is handed to a stranger. */
export function CardScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { staffCard } = useCards();
  const mode = useSettings((settings) => settings.mode);
  const firstRule = { borderColor: theme.ink, borderTopWidth: size.heavyRule };

  return (
    <Screen title={t('dining.card.title')} onBack={() => goBack('/dining')}>
      <View>
        {cardLines(staffCard, mode).map((line, index) => (
          <View key={line} style={[styles.line, index === 0 ? firstRule : { borderColor: theme.hairline }]}>
            <CardLine index={index} />
          </View>
        ))}
      </View>
      <Text variant="detail" tone="quiet">
        {t('dining.card.modelWritten')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ line: { borderTopWidth: StyleSheet.hairlineWidth, paddingVertical: space.md } });
