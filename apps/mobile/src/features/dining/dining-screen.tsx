import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Button, Screen, Section, size, space, useTheme } from '@/ui';
import { CardLanguageRow } from './card-language-row';
import { CardLine } from './card-line';
import { Questions } from './questions';
import { WithCards } from './with-cards';

export function DiningScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const actions = (
    <>
      <Button label={t('dining.menu.open')} icon="list" variant="secondary" onPress={() => router.navigate('/menu')} />
      <Button label={t('dining.card.show')} icon="card" onPress={() => router.navigate('/dining-card')} />
    </>
  );
  return (
    <Screen title={t('dining.title')} footer={actions} inTabs>
      <Section title={t('dining.card.title')} note={t('dining.card.intro')}>
        <WithCards>
          {(cards) => (
            <>
              <CardLanguageRow cards={cards} />
              <View style={[styles.preview, { backgroundColor: theme.raised }]}>
                <CardLine cards={cards} index={0} variant="heading" />
              </View>
            </>
          )}
        </WithCards>
      </Section>
      <Questions />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { padding: space.lg, borderRadius: size.radius },
});
