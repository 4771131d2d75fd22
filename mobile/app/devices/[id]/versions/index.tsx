import { useTranslation } from 'react-i18next';
import { OpenScriptScreen } from '../../../../components/editor/OpenScriptScreen';
import { VersionList } from '../../../../components/editor/VersionList';

export default function VersionsScreen() {
  const { t } = useTranslation('editor');
  return (
    <OpenScriptScreen title={t('versions.title')}>
      {(entry) => <VersionList entry={entry} />}
    </OpenScriptScreen>
  );
}
