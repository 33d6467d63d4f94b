import { VERDICTS } from '@gluten/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoryFilter, Scan } from '@/core';
import { useTranslation } from '@/i18n';
import { Chip, Column, Field, IconButton, space, Text, VerdictShape } from '@/ui';

interface HistoryFiltersProps {
  scans: readonly Scan[];
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ scans, filter, onChange }: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { query = '', verdict: chosen = null, starredOnly = false } = filter;
  const change = (changes: HistoryFilter): void => onChange({ ...filter, ...changes });
  // The chips show only shapes and counts, so that all five fit a line in any language.
  const chosenWords = [chosen && t(`verdicts.${chosen}`), starredOnly && t('history.filter.starred')]
    .filter(Boolean)
    .join(' · ');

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
      <View role="group" aria-label={t('history.filter.label')} style={styles.chips}>
        {VERDICTS.map((verdict) => (
          <Chip
            key={verdict}
            role="checkbox"
            label={String(scans.filter((scan) => scan.analysis.verdict === verdict).length)}
            spokenLabel={t(`verdicts.${verdict}`)}
            leading={<VerdictShape verdict={verdict} size={20} />}
            checked={verdict === chosen}
            onPress={() => change({ verdict: verdict === chosen ? null : verdict })}
            grow
          />
        ))}
        <Chip
          role="checkbox"
          icon="star"
          label={String(scans.filter((scan) => scan.starred).length)}
          spokenLabel={t('history.filter.starred')}
          checked={starredOnly}
          onPress={() => change({ starredOnly: !starredOnly })}
          grow
        />
      </View>
      {chosenWords !== '' && <Text variant="label">{chosenWords}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingBottom: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
