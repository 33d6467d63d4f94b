import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scan } from '@/core';
import { useFormat, useTranslation, useWording } from '@/i18n';
import { IconButton, size, space, Text, Touchable, useLargeText, useTheme, VerdictShape } from '@/ui';
import { SwipeToDelete } from './swipe-to-delete';

const HINT_LENGTH = 80;

interface HistoryRowProps {
  scan: Scan;
  /** Shows a delete button in place of the star, for anyone who cannot swipe. */
  editing: boolean;
  onStar: (scan: Scan) => void;
  onDelete: (scan: Scan) => Promise<boolean>;
}

export const HistoryRow = memo(function HistoryRow({ scan, editing, onStar, onDelete }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const format = useFormat();
  const wording = useWording();
  const largeText = useLargeText();
  const name = scan.productName ?? t('common.unnamedProduct');
  // Without this, unnamed scans could not be told apart.
  const hint = scan.productName
    ? ''
    : scan.ingredientText.slice(0, HINT_LENGTH).replace(/\s+/g, ' ') || (scan.barcode ?? '');
  const deleteLabel = t('history.deleteScan', { name });
  const remove = (): Promise<boolean> => onDelete(scan);

  return (
    <SwipeToDelete onDelete={remove}>
      <View testID="history-row" style={styles.row}>
        <View style={[styles.hairline, { backgroundColor: theme.hairline }]} />
        <Touchable
          onPress={() => router.navigate({ pathname: '/result/[id]', params: { id: scan.id } })}
          accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
          onAccessibilityAction={() => void remove()}
          style={[styles.main, largeText && styles.stacked]}
        >
          <VerdictShape verdict={scan.analysis.verdict} />
          <View style={styles.words}>
            <Text variant="strong" tone={scan.productName ? 'ink' : 'quiet'} numberOfLines={largeText ? 4 : 2}>
              {name}
            </Text>
            {hint !== '' && (
              <Text variant="detail" tone="quiet" numberOfLines={1}>
                {hint}
              </Text>
            )}
            <Text variant="detail" tone="quiet" numberOfLines={largeText ? undefined : 2}>
              <Text variant="detail">{wording.title(scan.analysis)}</Text>
              {scan.analysis.verdict !== 'noGluten' && ` · ${wording.reason(scan.analysis)}`}
            </Text>
            <Text variant="detail" tone="quiet">
              {format.moment(scan.scannedAt)} · {t(`sources.${scan.textSource ?? 'none'}`)}
            </Text>
            {scan.worsenedFrom && <Flag label={t('history.worsened')} />}
            {!scan.saved && <Flag label={t('history.notSaved')} />}
          </View>
        </Touchable>
        {editing ? (
          <IconButton icon="trash" label={deleteLabel} color={theme.danger} onPress={() => void remove()} />
        ) : (
          <IconButton
            icon="star"
            label={t('history.starScan', { name })}
            checked={scan.starred}
            color={scan.starred ? theme.ink : theme.outline}
            onPress={() => onStar(scan)}
          />
        )}
      </View>
    </SwipeToDelete>
  );
});

function Flag({ label }: { label: string }): ReactElement {
  const theme = useTheme();
  return (
    <Text variant="label" style={[styles.flag, { color: theme.ground, backgroundColor: theme.ink }]}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.sm },
  hairline: { position: 'absolute', top: 0, start: space.margin, end: space.margin, height: StyleSheet.hairlineWidth },
  main: {
    flex: 1,
    minHeight: size.row,
    paddingVertical: space.md,
    paddingStart: space.margin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    outlineOffset: -2,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: space.xs },
  words: { flexShrink: 1 },
  flag: { alignSelf: 'flex-start', marginTop: space.xs, paddingHorizontal: space.sm, borderRadius: space.xs },
});
