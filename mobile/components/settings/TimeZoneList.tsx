import type { TimeZone } from '@tinwire/protocol';
import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { createStyles, radius, spacing } from '../../constants/theme';
import { useUpdateUser, useUser } from '../../lib/api/user';
import { showErrorToast } from '../../lib/errors';
import { formatUtcOffset, getTimeZoneCity, matchesTimeZone } from '../../lib/format/timeZones';
import { goBack } from '../../lib/navigation';
import { EmptyState, ListRow } from '../ui';

interface TimeZoneListProps {
  timeZones: TimeZone[];
  searchText: string;
}

/** The account's zone and the phone's zone come first. */
export function TimeZoneList({ timeZones, searchText }: TimeZoneListProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'timeZone' });
  const styles = useStyles();
  const updateUser = useUpdateUser();
  const accountZone = useUser().data?.timeZone;
  const phoneZone = getCalendars()[0].timeZone;

  const matches = timeZones.filter(({ name }) => matchesTimeZone(name, searchText));
  const suggestions = matches.filter(({ name }) => name === accountZone || name === phoneZone);

  function selectTimeZone(timeZone: string): void {
    updateUser.mutate({ timeZone }, { onSuccess: () => goBack(), onError: showErrorToast });
  }

  if (matches.length === 0) {
    return <EmptyState icon="search" title={t('noResults')} message={t('noResultsHint')} />;
  }
  return (
    <FlatList
      data={[...new Set([...suggestions, ...matches])]}
      keyExtractor={({ name }) => name}
      renderItem={({ item: { name, offsetMinutes } }) => (
        <ListRow
          title={getTimeZoneCity(name)}
          subtitle={name === phoneZone ? t('thisPhone') : name}
          value={formatUtcOffset(offsetMinutes)}
          selected={name === accountZone}
          disabled={updateUser.isPending}
          onPress={() => selectTimeZone(name)}
        />
      )}
      ItemSeparatorComponent={() => <View style={styles.separator} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.card}
    />
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    marginHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.lg,
    backgroundColor: palette.surface,
  },
  separator: { height: 1, backgroundColor: palette.border },
}));
