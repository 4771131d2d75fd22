import { getReferenceEntries, searchReference, type ReferenceTopic } from '@tinwire/reference';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../lib/i18n/locale';
import { Button, EmptyState, SearchBar } from '../ui';
import { EntryList } from './EntryList';
import { TopicChips } from './TopicChips';
import { TOPICS } from './topics';

/** The entries by topic, replaced by the results while there is a query. */
export function ReferenceBrowser() {
  const { t } = useTranslation('reference');
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  return (
    <>
      <View style={styles.searchBar}>
        <SearchBar
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('search.placeholder')}
        />
      </View>
      {query ? <SearchResults query={query} onClear={() => setSearchText('')} /> : <TopicList />}
    </>
  );
}

function TopicList() {
  const { t } = useTranslation('reference');
  const entries = getReferenceEntries(useLocale());
  const [selectedTopic, setSelectedTopic] = useState<ReferenceTopic | null>(null);
  const sections = (selectedTopic ? [selectedTopic] : TOPICS).map((topic) => ({
    key: topic,
    topic,
    title: t(`topics.${topic}`),
    data: entries.filter((entry) => entry.topic === topic && !entry.parentId),
  }));
  return (
    <>
      <TopicChips selectedTopic={selectedTopic} onSelect={setSelectedTopic} />
      <EntryList key={selectedTopic} sections={sections} />
    </>
  );
}

function SearchResults({ query, onClear }: { query: string; onClear: () => void }) {
  const { t } = useTranslation('reference', { keyPrefix: 'search' });
  const locale = useLocale();
  const results = useMemo(() => searchReference(query, locale), [query, locale]);
  if (results.length === 0) {
    return (
      <EmptyState icon="search" title={t('noResults')} message={t('noResultsHint')}>
        <Button variant="secondary" label={t('showAll')} onPress={onClear} />
      </EmptyState>
    );
  }
  const title = t('resultCount', { count: results.length });
  return <EntryList key={query} sections={[{ key: 'results', title, data: results }]} />;
}

const styles = StyleSheet.create({
  searchBar: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
});
