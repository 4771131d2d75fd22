import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimeZoneList } from '../../../components/settings/TimeZoneList';
import { QueryState, Screen, SearchBar, StackHeader } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useTimeZones } from '../../../lib/api/user';

export default function TimeZoneScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'timeZone' });
  const timeZonesQuery = useTimeZones();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <View style={styles.search}>
        <SearchBar value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
      </View>
      <QueryState query={timeZonesQuery}>
        {(timeZones) => <TimeZoneList timeZones={timeZones} searchText={searchText} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
