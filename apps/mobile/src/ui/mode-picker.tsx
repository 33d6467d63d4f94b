import { MODES, type Mode } from '@gluten/engine';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/i18n';
import { RadioRow } from './row';

export function ModePicker({ value, onChange }: { value: Mode; onChange: (mode: Mode) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('modes.title')}>
      {MODES.map((mode) => (
        <RadioRow
          key={mode}
          title={t(`modes.${mode}.name`)}
          detail={t(`modes.${mode}.description`)}
          checked={mode === value}
          onPress={() => onChange(mode)}
        />
      ))}
    </View>
  );
}
