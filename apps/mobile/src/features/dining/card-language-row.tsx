import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat, useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { RadioRow, Row, Sheet } from '@/ui';
import { CARDS, languageOf } from './cards';
import { useCards } from './use-cards';

export function CardLanguageRow(): ReactElement {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { settings } = useServices();
  const { staffCard } = useCards();
  const [choosing, setChoosing] = useState(false);
  const label = t('dining.card.language');
  const choices = CARDS.map((card) => ({ card, title: format.languageName(languageOf(card)) }));
  choices.sort((a, b) => a.title.localeCompare(b.title, i18n.language));

  function choose(cardLanguage: string): void {
    setChoosing(false);
    void settings.update({ cardLanguage });
  }

  return (
    <>
      <Row
        icon="globe"
        title={label}
        value={format.languageName(languageOf(staffCard))}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title={label} onClose={() => setChoosing(false)}>
        <View role="radiogroup" aria-label={label}>
          {choices.map(({ card, title }) => (
            <RadioRow
              key={card.tag}
              title={title}
              value={card.name}
              checked={card === staffCard}
              onPress={() => choose(card.tag)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
