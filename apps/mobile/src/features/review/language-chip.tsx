import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useFormat, useTranslation } from '@/i18n';
import { useServices } from '@/services';
import { Chip, RadioRow, Sheet, Text } from '@/ui';
import { useDraft } from './use-draft';

export function LanguageChip(): ReactElement {
  const { t, i18n } = useTranslation();
  const { languageName } = useFormat();
  const { draft, loadEngine } = useServices();
  const chosen = useDraft((state) => state.language);
  const shown = useDraft((state) => state.language ?? state.analysis?.language);
  /** Set while the list is open. */
  const [languages, setLanguages] = useState<readonly string[] | null>(null);
  const name = shown ? languageName(shown) : t('review.language.undetected');

  async function open(): Promise<void> {
    const engine = await loadEngine().catch(() => null);
    const { compare } = new Intl.Collator(i18n.language);
    setLanguages([...(engine?.languages ?? [])].sort((a, b) => compare(languageName(a), languageName(b))));
  }

  function choose(language: string | null): void {
    draft.setLanguage(language);
    setLanguages(null);
  }

  return (
    <View>
      <Chip icon="globe" label={name} spokenLabel={t('review.language.chip', { name })} onPress={open} />
      <Sheet visible={languages !== null} title={t('review.language.title')} onClose={() => setLanguages(null)}>
        <Text variant="detail" tone="quiet">
          {t('review.language.note')}
        </Text>
        <View role="radiogroup" aria-label={t('review.language.title')}>
          <RadioRow title={t('review.language.automatic')} checked={chosen === null} onPress={() => choose(null)} />
          {languages?.map((code) => (
            <RadioRow key={code} title={languageName(code)} checked={chosen === code} onPress={() => choose(code)} />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
