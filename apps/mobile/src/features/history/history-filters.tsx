import { VERDICTS } from '@gluten/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { HistoryFilter, Scan } from '@/core';
import { useTranslation } from '@/i18n';
import { Column, Field, FilterChips, Icon, IconButton, space, useTheme, VerdictShape } from '@/ui';

interface HistoryFiltersProps {
  scans: readonly Scan[];
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ scans, filter, onChange }: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { query = '', verdict: chosen = null, starredOnly = false } = filter;
  const change = (changes: HistoryFilter): void => onChange({ ...filter, ...changes });
  const byVerdict = VERDICTS.map((verdict) => ({
    name: t(`verdicts.${verdict}`),
    shape: <VerdictShape verdict={verdict} size={20} />,
    count: scans.filter((scan) => scan.analysis.verdict === verdict).length,
    checked: verdict === chosen,
    onPress: () => change({ verdict: verdict === chosen ? null : verdict }),
  }));
  const byStar = {
    name: t('history.filter.starred'),
    shape: <Icon name="star" size={20} color={starredOnly ? theme.ground : theme.ink} filled={starredOnly} />,
    count: scans.filter((scan) => scan.starred).length,
    checked: starredOnly,
    onPress: () => change({ starredOnly: !starredOnly }),
  };

  return (
    <Column style={styles.filters}>
      <Field
        label={t('history.search')}
        placeholder={t('history.search')}
        hideLabel
        icon="search"
        value={query}
        onChangeText={(text) => change({ query: text })}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          query !== '' && (
            <IconButton icon="close" label={t('history.clearSearch')} onPress={() => change({ query: '' })} />
          )
        }
      />
      <FilterChips label={t('history.filter.label')} filters={[...byVerdict, byStar]} />
    </Column>
  );
}

const styles = StyleSheet.create({ filters: { gap: space.sm, paddingBottom: space.md } });
