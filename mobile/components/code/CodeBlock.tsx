import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStyles, spacing } from '../../constants/theme';
import { copyToClipboard } from '../../lib/clipboard';
import { Button, Card, IconButton, type IconName } from '../ui';
import { CodeText } from './CodeText';

interface CodeAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface CodeBlockProps {
  code: string;
  /** The footer's main action. With it, Copy shrinks to an icon. */
  action?: CodeAction;
}

/** A card of coloured Tin source whose long lines scroll sideways. */
export function CodeBlock({ code, action }: CodeBlockProps) {
  const { t } = useTranslation('reference');
  const styles = useStyles();

  const copyAction: CodeAction = {
    label: t('code.copy'),
    icon: 'copy-outline',
    onPress: () => void copyToClipboard(code, t('code.copied')),
  };

  return (
    <Card padded={false}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
        <CodeText code={code.trimEnd()} selectable style={styles.code} />
      </ScrollView>
      <View style={styles.footer}>
        <Button variant="plain" compact style={styles.mainAction} {...(action ?? copyAction)} />
        {action && <IconButton size={20} {...copyAction} />}
      </View>
    </Card>
  );
}

const useStyles = createStyles((palette) => ({
  content: { padding: spacing.md },
  code: { fontSize: 12, lineHeight: 19 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  mainAction: { flexShrink: 1 },
}));
