import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { INTERFACE_LANGUAGES, useTranslation } from '@/i18n';
import { useServices, useSettings } from '@/services';
import { RadioRow, Row, Sheet } from '@/ui';

const LANGUAGES = Object.entries(INTERFACE_LANGUAGES).sort(([, a], [, b]) => a.name.localeCompare(b.name));

export function LanguageRow(): ReactElement {
  const { t, i18n } = useTranslation();
  const { settings } = useServices();
  const chosen = useSettings((current) => current.uiLanguage);
  const [choosing, setChoosing] = useState(false);

  function choose(uiLanguage: string | null): void {
    setChoosing(false);
    void settings.update({ uiLanguage });
  }

  return (
    <>
      <Row
        icon="globe"
        title={t('settings.language')}
        value={INTERFACE_LANGUAGES[i18n.language]?.name}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title={t('settings.language')} onClose={() => setChoosing(false)}>
        <View role="radiogroup" aria-label={t('settings.language')}>
          <RadioRow title={t('settings.deviceLanguage')} checked={chosen === null} onPress={() => choose(null)} />
          {LANGUAGES.map(([code, { name }]) => (
            <RadioRow key={code} title={name} checked={chosen === code} onPress={() => choose(code)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
