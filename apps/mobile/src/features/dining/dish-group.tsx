import { CONCEPT_KINDS, type MenuDish } from '@gluten/engine';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Button, HighlightedText, Section, size, space, Text, useTheme, VerdictShape } from '@/ui';

/** No outcome has the clear verdict's shape or colour. */
const SHAPES = { namesGluten: 'contains', usuallyGluten: 'caution', ask: 'unknown' } as const;
const GLUTEN_KINDS: readonly string[] = ['grain', 'grainProduct', 'food'];
/** Keeps a pasted book from freezing the screen. */
const DISHES_AT_A_TIME = 60;

interface DishGroupProps {
  outcome: MenuDish['outcome'];
  dishes: readonly MenuDish[];
  /** The text that the dishes point into. */
  menu: string;
}

export function DishGroup({ outcome, dishes, menu }: DishGroupProps): ReactElement | null {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(DISHES_AT_A_TIME);
  const nextCount = Math.min(DISHES_AT_A_TIME, dishes.length - limit);
  if (dishes.length === 0) return null;

  return (
    <Section title={t(`dining.menu.outcomes.${outcome}`)}>
      {dishes.slice(0, limit).map((dish) => (
        <Dish key={dish.start} dish={dish} menu={menu} />
      ))}
      {nextCount > 0 && (
        <Button
          label={t('dining.menu.more', { count: nextCount })}
          variant="secondary"
          onPress={() => setLimit(limit + nextCount)}
        />
      )}
    </Section>
  );
}

function Dish({ dish, menu }: { dish: MenuDish; menu: string }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const highlights = dish.matches.map(({ start, end, concept }) => {
    const isGluten =
      dish.outcome === 'namesGluten' && concept !== 'dish' && GLUTEN_KINDS.includes(CONCEPT_KINDS[concept]);
    return { start: start - dish.start, end: end - dish.start, severity: isGluten ? 'gluten' : 'caution' } as const;
  });
  const meanings = dish.matches.map(({ concept }) =>
    concept === 'dish' ? t('dining.menu.usualDish') : t(`concepts.${concept}`),
  );

  return (
    <View testID={`dish-${dish.outcome}`} style={[styles.dish, { borderColor: theme.hairline }]}>
      <VerdictShape verdict={SHAPES[dish.outcome]} size={size.icon} />
      <View style={styles.words}>
        <HighlightedText text={menu.slice(dish.start, dish.end)} highlights={highlights} />
        {meanings.length > 0 && (
          <Text variant="detail" tone="quiet">
            {[...new Set(meanings)].join(' · ')}
          </Text>
        )}
        {dish.claimsGlutenFree && <Text variant="detail">{t('dining.menu.claim')}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dish: { flexDirection: 'row', gap: space.md, paddingVertical: space.md, borderTopWidth: StyleSheet.hairlineWidth },
  words: { flex: 1, gap: 2 },
});
