import { LANGUAGE_NAMES } from '@tinwire/protocol';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../lib/api/user';
import { getTimeZoneCity } from '../../lib/format/timeZones';
import { chooseLocale, useLocale } from '../../lib/i18n/locale';
import { ListGroup, ListRow } from '../ui';
import { LanguageSheet } from './LanguageSheet';

export function PreferencesSection() {
  const { t } = useTranslation('settings');
  const currentLocale = useLocale();
  const timeZone = useUser().data?.timeZone;
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <>
      <ListGroup title={t('preferences.title')} footer={t('timeZone.purpose')}>
        <ListRow
          icon="language-outline"
          iconColor="chartBlue"
          title={t('preferences.language')}
          value={LANGUAGE_NAMES[currentLocale]}
          onPress={() => setIsChoosingLanguage(true)}
          chevron
        />
        <ListRow
          icon="time-outline"
          iconColor="chartTeal"
          title={t('timeZone.title')}
          value={timeZone ? getTimeZoneCity(timeZone) : undefined}
          onPress={() => router.push('/settings/time-zone')}
          chevron
        />
      </ListGroup>
      {isChoosingLanguage && (
        <LanguageSheet
          title={t('preferences.language')}
          onSelect={chooseLocale}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </>
  );
}
