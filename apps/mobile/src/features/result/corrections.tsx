import { useState, type ReactElement } from 'react';
import type { Scan } from '@/core';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { Dialog, Row, Section } from '@/ui';
import { editText, photographLabel } from './navigation';

interface CorrectionsProps {
  scan: Scan;
  report: (write: Promise<boolean>) => void;
}

export function Corrections({ scan, report }: CorrectionsProps): ReactElement {
  const { t } = useTranslation();
  const { history } = useServices();
  const [asking, setAsking] = useState(false);
  const hasText = scan.ingredientText !== '';

  function removeWarnings(): void {
    setAsking(false);
    report(history.removeWarnings(scan.id));
  }

  return (
    <Section title={t('result.actions')}>
      {(hasText || scan.photoCount > 0) && (
        <Row
          icon="camera"
          title={t(scan.photoCount > 0 ? 'result.retake' : 'result.correctWithPhoto')}
          onPress={() => photographLabel(scan)}
        />
      )}
      {!hasText && scan.analysis.reason === 'notFood' && (
        <Row icon="camera" title={t('result.photograph')} onPress={() => photographLabel(scan)} />
      )}
      <Row icon="keyboard" title={t(hasText ? 'result.editText' : 'result.typeText')} onPress={() => editText(scan)} />
      {scan.analysis.warnings.length > 0 && (
        <Row icon="minus" title={t('result.removeWarnings.action')} onPress={() => setAsking(true)} />
      )}
      <Dialog
        visible={asking}
        title={t('result.removeWarnings.title')}
        message={t('result.removeWarnings.message')}
        confirmLabel={t('result.removeWarnings.confirm')}
        onConfirm={removeWarnings}
        onCancel={() => setAsking(false)}
      />
    </Section>
  );
}
