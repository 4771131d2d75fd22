import { findReferenceEntry, getReferenceEntries, type ReferenceEntry } from '@tinwire/reference';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { CodeBlock } from '../code/CodeBlock';
import { CodeText } from '../code/CodeText';
import { IconDisc, ListGroup, Text } from '../ui';
import { ArgumentRow } from './ArgumentRow';
import { EntryRow } from './EntryRow';
import { Prose } from './Prose';
import { TOPIC_ICONS } from './topics';
import { WiringDiagram } from './WiringDiagram';

interface SectionProps {
  entry: ReferenceEntry;
}

export function Introduction({ entry: { topic, summary, details } }: SectionProps) {
  return (
    <View style={styles.introduction}>
      <View style={styles.summaryRow}>
        <IconDisc size={44} {...TOPIC_ICONS[topic]} />
        <Text variant="headline" style={styles.summary}>
          {summary}
        </Text>
      </View>
      {details !== undefined && <Prose color="textSecondary" text={details} />}
    </View>
  );
}

export function SyntaxSection({ entry: { syntax, returns } }: SectionProps) {
  const { t } = useTranslation('reference');
  return (
    <ListGroup title={t('sections.syntax')} footer={returns && t('result', { type: returns })}>
      <CodeText code={syntax} selectable style={styles.syntax} />
    </ListGroup>
  );
}

export function ExampleSection({ entry }: SectionProps) {
  const { t } = useTranslation('reference');
  return (
    <View style={styles.example}>
      <Text role="heading" variant="captionEmphasized" color="textSecondary" style={styles.heading}>
        {t('sections.example')}
      </Text>
      <CodeBlock code={entry.example} />
    </View>
  );
}

export function WiringSection({ entry: { wiring } }: SectionProps) {
  const { t } = useTranslation('reference');
  if (!wiring) return null;
  return (
    <ListGroup title={t('sections.wiring')} footer={t('wiring.otherPins')}>
      <WiringDiagram wiring={wiring} />
      <Prose text={wiring.note} style={styles.cardText} />
    </ListGroup>
  );
}

export function ArgumentsSection({ entry: { args } }: SectionProps) {
  const { t } = useTranslation('reference');
  if (args.length === 0) return null;
  return (
    <ListGroup title={t('sections.arguments')}>
      {args.map((argument) => (
        <ArgumentRow key={argument.name} argument={argument} />
      ))}
    </ListGroup>
  );
}

export function MembersSection({ entry, kind }: SectionProps & { kind: 'method' | 'event' }) {
  const { t } = useTranslation('reference');
  const members = getReferenceEntries(entry.lang).filter(
    (member) => member.parentId === entry.id && member.kind === kind,
  );
  if (members.length === 0) return null;
  return (
    <ListGroup title={t(`sections.${kind}s`)}>
      {members.map((member) => (
        <EntryRow key={member.id} entry={member} name={member.id.slice(entry.id.length)} />
      ))}
    </ListGroup>
  );
}

export function RelatedSection({ entry: { related, lang } }: SectionProps) {
  const { t } = useTranslation('reference');
  const entries = related.flatMap((id) => findReferenceEntry(id, lang) ?? []);
  return (
    <ListGroup title={t('sections.related')}>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} showsTopic />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  summaryRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  cardText: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  syntax: { padding: spacing.md },
  example: { gap: spacing.sm },
  heading: { paddingHorizontal: spacing.xs },
});
