import { useTranslation } from 'react-i18next';
import { ConflictResolver } from '../../../components/editor/ConflictResolver';
import { OpenScriptScreen } from '../../../components/editor/OpenScriptScreen';

export default function ConflictScreen() {
  const { t } = useTranslation('editor');
  return (
    <OpenScriptScreen title={t('statusActions.compare')}>
      {(entry, entries) => <ConflictResolver entry={entry} entries={entries} />}
    </OpenScriptScreen>
  );
}
