import { router } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { HistoryFilter, Scan } from '@/core';
import { useTranslation } from '@/i18n';
import { useHistory, useServices } from '@/services';
import { Button, Column, EmptyState, Loading, Screen, SecondTapShield, size, Snackbar, space, Text } from '@/ui';
import { HistoryFilters } from './history-filters';
import { HistoryNotice } from './history-notice';
import { HistoryRow } from './history-row';

const NO_FILTER: HistoryFilter = {};

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { history, haptics } = useServices();
  const { scans, total, status, undoable } = useHistory((state) => state);
  const [filter, setFilter] = useState(NO_FILTER);
  const [editing, setEditing] = useState(false);
  const [failed, setFailed] = useState(false);

  // The search box follows each key at once, and the list catches up.
  const settledFilter = useDeferredValue(filter);
  const shown = useMemo(() => history.filter(scans, settledFilter), [history, scans, settledFilter]);

  const report = useCallback(async (write: Promise<boolean>) => {
    const written = await write;
    setFailed(!written);
    return written;
  }, []);
  const remove = useCallback((scan: Scan) => report(history.remove(scan.id)), [history, report]);
  const star = useCallback(
    (scan: Scan) => {
      haptics.selection();
      void report(history.update(scan.id, { starred: !scan.starred }));
    },
    [haptics, history, report],
  );
  const renderRow = useCallback(
    ({ item }: { item: Scan }) => <HistoryRow scan={item} editing={editing} onStar={star} onDelete={remove} />,
    [editing, remove, star],
  );

  if (total === 0 && status !== 'checking') {
    return (
      <Screen title={t('history.title')} inTabs>
        <EmptyState icon="history" title={t('history.empty.title')} message={t('history.empty.message')}>
          <Button label={t('history.empty.action')} icon="scan" onPress={() => router.navigate('/')} />
        </EmptyState>
      </Screen>
    );
  }

  const editButton = (
    <Button
      label={t(editing ? 'common.done' : 'history.edit')}
      variant="plain"
      onPress={() => setEditing(!editing)}
      style={styles.edit}
    />
  );

  return (
    <Screen
      title={t('history.title')}
      titleAction={editButton}
      overlay={<Snackbar message={failed ? t('common.changeNotSaved') : null} onExpire={() => setFailed(false)} />}
      scroll={false}
      inTabs
    >
      <FlatList
        data={shown}
        renderItem={renderRow}
        keyExtractor={(scan) => scan.id}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <HistoryNotice onDismiss={() => void report(history.dismissNotice())} />
            <HistoryFilters scans={scans} filter={filter} onChange={setFilter} />
          </>
        }
        ListFooterComponent={<ListEnd count={shown.length} onShowAll={() => setFilter(NO_FILTER)} />}
      />
      {/* The next row's delete button moves up under the finger. */}
      {editing && undoable > 0 && <SecondTapShield key={undoable} />}
    </Screen>
  );
}

/** Says why there are no more rows. */
function ListEnd({ count, onShowAll }: { count: number; onShowAll: () => void }): ReactElement {
  const { t } = useTranslation();
  const { history } = useServices();
  const status = useHistory((state) => state.status);

  if (status === 'checking') return <Loading label={t('history.checking')} />;
  if (status === 'unavailable') {
    return (
      <Column>
        <EmptyState
          icon="offline"
          title={t('common.dictionaryUnavailable.title')}
          message={t('common.dictionaryUnavailable.message')}
        >
          <Button label={t('common.tryAgain')} onPress={history.recheck} />
        </EmptyState>
      </Column>
    );
  }
  if (count === 0) {
    return (
      <Column>
        <EmptyState icon="search" title={t('history.noMatch.title')} message={t('history.noMatch.message')}>
          <Button label={t('history.noMatch.action')} variant="secondary" onPress={onShowAll} />
        </EmptyState>
      </Column>
    );
  }
  return (
    <Text role="status" variant="detail" tone="quiet" style={styles.count}>
      {t('history.count', { count })}
    </Text>
  );
}

const styles = StyleSheet.create({
  edit: { marginEnd: -space.lg },
  list: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingTop: space.xs },
  // The end of the list can be scrolled clear of the undo bar.
  count: { textAlign: 'center', paddingTop: space.lg, paddingBottom: size.row },
});
