import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useUpdateUser, useUser } from '../api/user';
import { applyAccountLocale, getLocale, useLocaleStore } from '../i18n/locale';
import { useIsOnline } from '../stores/connection';

/**
 * A new account takes the phone's language and time zone, and a language chosen on this phone is
 * sent once the server is reachable. Otherwise the phone follows the account's language.
 */
export function useAccountSync(): void {
  const { data: user } = useUser();
  const { mutate: updateUser } = useUpdateUser();
  const { chosenLocale, isChoiceUnsent } = useLocaleStore();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!user || !isOnline) {
      return;
    }
    if (user.timeZone === null) {
      updateUser({ locale: getLocale(), timeZone: getCalendars()[0].timeZone ?? 'UTC' });
    } else if (isChoiceUnsent) {
      updateUser(
        { locale: getLocale() },
        { onSuccess: ({ locale }) => applyAccountLocale(locale) },
      );
    } else if (chosenLocale !== user.locale) {
      applyAccountLocale(user.locale);
    }
  }, [user, chosenLocale, isChoiceUnsent, isOnline, updateUser]);
}
