import { useTranslation } from '@/i18n';
import { useSettings } from '@/services';
import { findCard, type Card } from './cards';

/** The card for the staff, and the one in the user's own language. They may be the same. */
export function useCards(): { staffCard: Card; ownCard: Card } {
  const { i18n } = useTranslation();
  const chosen = useSettings((settings) => settings.cardLanguage);
  return { staffCard: findCard(chosen, i18n.language), ownCard: findCard(i18n.language) };
}
