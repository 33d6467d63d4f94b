import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportOutcome, OnProgress } from '@/core';
import { useTranslation, useWording } from '@/i18n';
import { useHistory, useServices } from '@/services';
import {
  Button,
  goBack,
  Notice,
  ProgressBar,
  Screen,
  Section,
  space,
  Text,
  useAnnouncement,
  type IconName,
} from '@/ui';

type TaskName = 'create' | 'restore' | 'csv';

interface Outcome {
  failed: boolean;
  title?: string;
  message?: string;
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const wording = useWording();
  const { backup } = useServices();
  const isEmpty = useHistory((state) => state.total === 0);

  function exported(outcome: ExportOutcome, task: TaskName): Outcome {
    if (outcome === 'failed') return { failed: true, message: t('backup.exportFailed') };
    return { failed: false, title: t(`backup.${task}.done`) };
  }

  async function create(onProgress: OnProgress): Promise<Outcome> {
    return exported(await backup.create(onProgress), 'create');
  }

  async function restore(onProgress: OnProgress): Promise<Outcome | null> {
    const outcome = await backup.restore(onProgress);
    if (outcome.status === 'cancelled') return null;
    if (outcome.status === 'refused') {
      return { failed: true, title: t('backup.restore.refused'), message: t(`backup.restore.causes.${outcome.cause}`) };
    }
    const { added, updated, unchanged } = outcome;
    const message = t('backup.restore.counts', { added, updated, unchanged });
    return { failed: false, title: t('backup.restore.done'), message };
  }

  async function exportCsv(): Promise<Outcome> {
    const outcome = await backup.exportCsv({
      headings: t('backup.csv.headings', { returnObjects: true }),
      verdict: (scan) => wording.title(scan.analysis),
      reason: (scan) => wording.reason(scan.analysis),
    });
    return exported(outcome, 'csv');
  }

  return (
    <Screen title={t('backup.title')} onBack={() => goBack('/settings')}>
      <Task name="create" icon="upload" disabled={isEmpty} run={create} />
      <Task name="restore" icon="download" run={restore} />
      <Task name="csv" icon="table" disabled={isEmpty} run={exportCsv} />
    </Screen>
  );
}

interface TaskProps {
  name: TaskName;
  icon: IconName;
  disabled?: boolean;
  /** Gives null when the user backed out. */
  run: (onProgress: OnProgress) => Promise<Outcome | null>;
}

function Task({ name, icon, disabled, run }: TaskProps): ReactElement {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  useAnnouncement(outcome?.failed ? null : outcome?.title);

  async function start(): Promise<void> {
    setOutcome(null);
    setProgress(0);
    setOutcome(await run(setProgress));
    setProgress(null);
  }

  return (
    <Section title={t(`backup.${name}.title`)} note={disabled ? t('history.empty.title') : undefined}>
      <View style={styles.task}>
        <Text tone="quiet">{t(`backup.${name}.message`)}</Text>
        <Button
          label={t(`backup.${name}.action`)}
          icon={icon}
          variant={name === 'create' ? 'primary' : 'secondary'}
          disabled={disabled}
          busy={progress !== null}
          onPress={() => void start()}
        />
        {progress ? <ProgressBar label={t('backup.working')} fraction={progress} /> : null}
      </View>
      <View role="status" style={outcome && styles.outcome}>
        {outcome && (
          <Notice
            urgent={outcome.failed}
            icon={outcome.failed ? 'alert' : 'check'}
            title={outcome.title}
            message={outcome.message}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ task: { gap: space.md }, outcome: { paddingTop: space.md } });
