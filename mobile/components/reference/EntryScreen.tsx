import { findReferenceEntry } from '@tinwire/reference';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../lib/i18n/locale';
import { Button, EmptyState, Screen, ScrollScreen, StackHeader } from '../ui';
import {
  ArgumentsSection,
  ExampleSection,
  Introduction,
  MembersSection,
  RelatedSection,
  SyntaxSection,
  WiringSection,
} from './EntrySections';
import { LanguageSelector } from './LanguageSelector';
import { openReferenceList } from './navigation';

export function EntryScreen() {
  const { t } = useTranslation('reference');
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = findReferenceEntry(id, useLocale());
  if (!entry) return <UnknownEntryScreen />;

  const subtitle = `${t(`kinds.${entry.kind}`)} · ${t(`topics.${entry.topic}`)}`;
  return (
    <ScrollScreen
      header={
        <StackHeader
          title={entry.command}
          subtitle={subtitle}
          actions={<LanguageSelector compact />}
        />
      }
    >
      <Introduction entry={entry} />
      <WiringSection entry={entry} />
      <ExampleSection entry={entry} />
      <SyntaxSection entry={entry} />
      <ArgumentsSection entry={entry} />
      <MembersSection entry={entry} kind="method" />
      <MembersSection entry={entry} kind="event" />
      <RelatedSection entry={entry} />
    </ScrollScreen>
  );
}

function UnknownEntryScreen() {
  const { t } = useTranslation('reference');
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <EmptyState icon="book-outline" title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('search.showAll')} onPress={openReferenceList} />
      </EmptyState>
    </Screen>
  );
}
