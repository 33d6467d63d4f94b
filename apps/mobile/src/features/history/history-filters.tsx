import { VERDICTS } from '@gluten/engine';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { HistoryFilter } from '@/core';
import { useTranslation } from '@/i18n';
import { Chip, Column, Field, IconButton, space, VerdictShape } from '@/ui';

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { query = '', verdict: chosen = null, starredOnly = false } = filter;
  const change = (changes: HistoryFilter): void => onChange({ ...filter, ...changes });

  return (
    <View style={styles.filters}>
      <Column>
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
      </Column>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, styles.margins]}
      >
        <Chip
          role="checkbox"
          icon="star"
          label={t('history.filter.starred')}
          checked={starredOnly}
          onPress={() => change({ starredOnly: !starredOnly })}
        />
        <View role="group" aria-label={t('history.filter.label')} style={styles.chips}>
          {VERDICTS.map((verdict) => (
            <Chip
              key={verdict}
              role="checkbox"
              label={t(`verdicts.${verdict}`)}
              leading={<VerdictShape verdict={verdict} size={20} />}
              checked={verdict === chosen}
              onPress={() => change({ verdict: verdict === chosen ? null : verdict })}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingBottom: space.sm },
  chips: { flexDirection: 'row', gap: space.sm },
  margins: { paddingHorizontal: space.margin, paddingVertical: 2 },
});
