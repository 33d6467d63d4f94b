import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scan } from '@/core';
import { useFormat, useTranslation } from '@/i18n';
import { Section, space, Text, useTheme } from '@/ui';

/** Where the text came from, how old it is, and the mode that judged it. */
export function Provenance({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { textSource, textDate, record } = scan;
  const isOwnLabel = textSource === 'photo' || textSource === 'typed';

  return (
    <Section title={t('result.about')} note={record?.attribution ?? undefined}>
      <Fact title={t('result.source')} value={t(`sources.${textSource ?? 'none'}`)} />
      {textSource && (
        <Fact
          title={t(isOwnLabel ? 'result.labelDate' : 'result.recordDate')}
          value={textDate ? format.date(textDate) : t('result.noDate')}
        />
      )}
      {textSource === 'cache' && record?.fetchedAt && (
        <Fact title={t('result.fetched')} value={format.date(record.fetchedAt)} />
      )}
      <Fact title={t('result.scanned')} value={format.moment(scan.scannedAt)} />
      <Fact title={t('modes.title')} value={t(`modes.${scan.mode}.name`)} />
    </Section>
  );
}

function Fact({ title, value }: { title: string; value: string }): ReactElement {
  const theme = useTheme();
  return (
    <View accessible style={[styles.fact, { borderColor: theme.hairline }]}>
      <Text variant="detail" tone="quiet" style={styles.words}>
        {title}
      </Text>
      <Text variant="label" style={styles.words}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  words: { flexShrink: 1 },
});
