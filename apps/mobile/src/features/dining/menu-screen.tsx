import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '@gluten/ocr';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useTranslation } from '@/i18n';
import { Button, Dialog, Field, goBack, IconButton, Notice, ProgressBar, Screen, space, Text } from '@/ui';
import { cancelMenuReading, menuDraft, setMenuText } from './menu-draft';
import { MenuResults } from './menu-results';
import { Questions } from './questions';

export function MenuScreen(): ReactElement {
  const { t } = useTranslation();
  const text = useStore(menuDraft, (draft) => draft.text);
  // The box follows each key at once, and the results catch up.
  const settledText = useDeferredValue(text);
  const [clearing, setClearing] = useState(false);

  function clear(): void {
    setClearing(false);
    setMenuText('');
  }

  const clearButton = text !== '' && (
    <IconButton icon="trash" label={t('dining.menu.clear')} onPress={() => setClearing(true)} style={styles.clear} />
  );

  return (
    <Screen
      title={t('dining.menu.title')}
      onBack={() => goBack('/dining')}
      titleAction={clearButton}
      footer={<PhotoAction />}
    >
      <Field
        label={t('dining.menu.text')}
        placeholder={t('dining.menu.placeholder')}
        value={text}
        onChangeText={setMenuText}
        autoCorrect={false}
        multiline
        style={styles.box}
      />
      <MenuResults menu={settledText} />
      <Questions />
      <Button
        label={t('dining.card.show')}
        icon="card"
        variant="secondary"
        onPress={() => router.navigate('/dining-card')}
      />
      <Dialog
        visible={clearing}
        title={t('dining.menu.clear')}
        message={t('dining.menu.clearMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={clear}
        onCancel={() => setClearing(false)}
      />
    </Screen>
  );
}

function PhotoAction(): ReactElement {
  const { t } = useTranslation();
  const { progress, problem } = useStore(menuDraft);

  if (progress !== null) {
    return (
      <>
        <Text role="status" variant="label">
          {t('dining.menu.reading')}
        </Text>
        <ProgressBar label={t('dining.menu.reading')} fraction={progress} />
        <Button label={t('common.cancel')} variant="plain" onPress={cancelMenuReading} />
      </>
    );
  }

  const limits = { megapixels: MAX_PHOTO_MEGAPIXELS, megabytes: MAX_PHOTO_MEGABYTES };
  return (
    <>
      {problem === 'noText' && <Notice urgent title={t('dining.menu.noText')} />}
      {problem && problem !== 'noText' && (
        <Notice
          urgent
          title={t(`review.photoProblems.${problem}.title`)}
          message={t(`review.photoProblems.${problem}.message`, limits)}
        />
      )}
      <Button label={t('dining.menu.photograph')} icon="camera" onPress={() => router.navigate('/menu-photo')} />
    </>
  );
}

const styles = StyleSheet.create({ clear: { marginEnd: -space.md }, box: { maxHeight: 240 } });
