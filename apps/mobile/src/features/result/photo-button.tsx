import type { ReactElement } from 'react';
import type { Scan } from '@/core';
import { useTranslation } from '@/i18n';
import { Button } from '@/ui';
import { editText, photographLabel } from './navigation';

/** The photos so far are good, so they are kept and added to. */
const NEEDS_ANOTHER_PHOTO: readonly string[] = ['wrapsRoundPack', 'photosDoNotJoin'];

interface PhotoButtonProps {
  scan: Scan;
  doubt: string;
  variant: 'primary' | 'secondary';
}

/** Leads to the photo that would settle a doubt. */
export function PhotoButton({ scan, doubt, variant }: PhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  return NEEDS_ANOTHER_PHOTO.includes(doubt) ? (
    <Button label={t('result.addPhoto')} icon="plus" variant={variant} onPress={() => editText(scan)} />
  ) : (
    <Button label={t('result.photograph')} icon="camera" variant={variant} onPress={() => photographLabel(scan)} />
  );
}
