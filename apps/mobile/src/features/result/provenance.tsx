import type { ReactElement } from 'react';
import type { Scan } from '@/core';
import { useFormat, useTranslation } from '@/i18n';
import { Row, Section } from '@/ui';

/** Where the text came from, how old it is, and the mode that judged it. */
export function Provenance({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { textSource, textDate, record } = scan;
  const isOwnLabel = textSource === 'photo' || textSource === 'typed';

  return (
    <Section title={t('result.about')} note={record?.attribution ?? undefined}>
      <Row title={t('result.source')} value={t(`sources.${textSource ?? 'none'}`)} />
      {textSource && (
        <Row
          title={t(isOwnLabel ? 'result.labelDate' : 'result.recordDate')}
          value={textDate ? format.date(textDate) : t('result.noDate')}
        />
      )}
      {textSource === 'cache' && record?.fetchedAt && (
        <Row title={t('result.fetched')} value={format.date(record.fetchedAt)} />
      )}
      <Row title={t('result.scanned')} value={format.moment(scan.scannedAt)} />
      <Row title={t('modes.title')} value={t(`modes.${scan.mode}.name`)} />
    </Section>
  );
}
