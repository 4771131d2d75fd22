import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../lib/services/services';
import { Icon, ListGroup, ListRow, showToast } from '../ui';

export function AboutSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  const editorUrl = `${useServices().serverUrl}/editor`;

  async function copyEditorUrl(): Promise<void> {
    await setStringAsync(editorUrl);
    showToast(t('addressCopied'));
  }

  return (
    <ListGroup title={t('title')}>
      <ListRow
        icon="laptop-outline"
        iconColor="chartPurple"
        title={t('browserEditor')}
        subtitle={editorUrl}
        trailing={<Icon name="copy-outline" size={18} color="textSecondary" />}
        onPress={() => void copyEditorUrl()}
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
