import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OpenScriptScreen } from '../../../../components/editor/OpenScriptScreen';
import { VersionComparison } from '../../../../components/editor/VersionComparison';

export default function VersionScreen() {
  const { t } = useTranslation('editor');
  const { versionId } = useLocalSearchParams<{ versionId: string }>();
  return (
    <OpenScriptScreen title={t('statusActions.compare')}>
      {(entry) => <VersionComparison entry={entry} versionId={versionId} />}
    </OpenScriptScreen>
  );
}
