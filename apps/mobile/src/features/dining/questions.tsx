import type { ReactElement } from 'react';
import { useTranslation } from '@/i18n';
import { Row, Section } from '@/ui';

const QUESTIONS = ['sauce', 'coating', 'shared'] as const;

export function Questions(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('dining.questions.title')}>
      {QUESTIONS.map((question) => (
        <Row key={question} title={t(`dining.questions.${question}`)} />
      ))}
    </Section>
  );
}
