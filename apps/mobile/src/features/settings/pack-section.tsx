import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PackRow } from '@/core';
import { useFormat, useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { Button, Dialog, Notice, ProgressBar, Section, space, Text } from '@/ui';

const MAIN_ACTIONS = {
  available: 'download',
  downloading: 'pause',
  paused: 'resume',
  updateAvailable: 'update',
  installed: null,
} as const;

export function PackSection({ pack }: { pack: PackRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { packs } = useServices();
  const [asking, setAsking] = useState(false);
  const { name, status } = pack;
  // Its owner names a pack as one would a file.
  const title = name.charAt(0).toUpperCase() + name.slice(1).replaceAll('-', ' ');
  const action = MAIN_ACTIONS[status];
  const partlyHere = status === 'downloading' || status === 'paused';

  const facts = [
    pack.country?.toUpperCase(),
    pack.language && format.languageName(pack.language),
    t('packs.products', { count: pack.productCount }),
  ];

  function remove(): void {
    setAsking(false);
    void packs.remove(name);
  }

  return (
    <Section
      title={title}
      aside={
        <Text role="status" variant="label" tone={pack.installed ? 'ink' : 'quiet'}>
          {t(`packs.status.${status}`)}
        </Text>
      }
    >
      <View style={styles.body}>
        <View>
          <Text>{facts.filter(Boolean).join(' · ')}</Text>
          <Text variant="detail" tone="quiet">
            {format.fileSize(pack.bytes)} · {t('packs.built', { date: format.date(pack.builtAt) })}
          </Text>
        </View>
        {partlyHere && (
          <View style={styles.progress}>
            <ProgressBar label={title} fraction={pack.progress} />
            <Text variant="detail" tone="quiet">
              {format.fileSize(pack.progress * pack.bytes)} / {format.fileSize(pack.bytes)}
            </Text>
          </View>
        )}
        {pack.problem && <Notice urgent message={t(`packs.problems.${pack.problem}`)} />}
        <View style={styles.actions}>
          {action && (
            <Button
              label={t(`packs.${action}`)}
              spokenLabel={t('packs.actionOn', { action: t(`packs.${action}`), name })}
              icon={action === 'pause' ? undefined : 'download'}
              variant="secondary"
              onPress={() => void (action === 'pause' ? packs.pause(name) : packs.download(name))}
              style={styles.action}
            />
          )}
          {(pack.installed || status === 'paused') && status !== 'downloading' && (
            <Button
              label={t('common.delete')}
              spokenLabel={t('packs.actionOn', { action: t('common.delete'), name })}
              icon="trash"
              variant="danger"
              onPress={() => setAsking(true)}
              style={styles.action}
            />
          )}
        </View>
      </View>
      <Dialog
        visible={asking}
        title={t('packs.removeTitle', { name: title })}
        message={t('packs.removeMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md },
  progress: { gap: space.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
