import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { copyToClipboard } from '../../lib/clipboard';
import { useServices } from '../../lib/services/services';
import { Icon, ListGroup, ListRow } from '../ui';

export function AboutSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  const editorUrl = `${useServices().serverUrl}/editor`;

  return (
    <ListGroup title={t('title')}>
      <ListRow
        icon="laptop-outline"
        iconColor="chartPurple"
        title={t('browserEditor')}
        subtitle={editorUrl}
        trailing={<Icon name="copy-outline" size={18} color="textSecondary" />}
        onPress={() => void copyToClipboard(editorUrl, t('addressCopied'))}
      />
      <ListRow
        icon="information-circle-outline"
        iconColor="textSecondary"
        title={t('version')}
        value={Constants.expoConfig?.version}
      />
    </ListGroup>
  );
}
