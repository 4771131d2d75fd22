import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useUpdateUser, useUser } from '../api/user';
import { getLocale, setLocale, useLocaleStore } from '../i18n/locale';
import { useIsOnline } from '../stores/connection';

/**
 * A new account takes the phone's language and time zone, a new phone takes the account's
 * language, and a language chosen on this phone is sent once the server is reachable.
 */
export function useAccountSync(): void {
  const { data: user } = useUser();
  const { mutate: updateUser } = useUpdateUser();
  const chosenLocale = useLocaleStore((state) => state.chosenLocale);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!user || !isOnline) {
      return;
    }
    if (user.timeZone === null) {
      updateUser({ locale: getLocale(), timeZone: getCalendars()[0].timeZone ?? 'UTC' });
    } else if (chosenLocale === null) {
      setLocale(user.locale);
    } else if (chosenLocale !== user.locale) {
      updateUser({ locale: chosenLocale });
    }
  }, [user, chosenLocale, isOnline, updateUser]);
}
