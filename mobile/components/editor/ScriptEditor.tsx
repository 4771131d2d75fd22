import { useEditorSession, type ScriptEntry, type Scripts } from '@tinwire/editor';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { openAssistant } from '../../lib/assistant/openAssistant';
import { useCurrentDevice } from '../../lib/devices/currentDevice';
import { showErrorToast } from '../../lib/errors';
import { playHaptic } from '../../lib/haptics';
import { useLocale } from '../../lib/i18n/locale';
import { useSocketEvent } from '../../lib/socket/useSocketEvent';
import { useIsOnline } from '../../lib/stores/connection';
import { DeviceHeader } from '../devices/DeviceHeader';
import { OfflineBanner, Screen, showToast } from '../ui';
import { CodeArea } from './CodeArea';
import { EditorFooter } from './EditorFooter';
import { EditorToolbar } from './EditorToolbar';
import { ProblemPanel } from './ProblemPanel';
import { ScriptMenu } from './ScriptMenu';
import { SymbolRow } from './SymbolRow';
import { useTypingMode } from './useTypingMode';

/** Below this height, the keyboard and the toolbar together would leave only a few lines of code. */
const SHORT_SCREEN_HEIGHT = 700;

export function ScriptEditor({ scripts, entry }: { scripts: Scripts; entry: ScriptEntry }) {
  const { t } = useTranslation('editor');
  const device = useCurrentDevice();
  const session = useEditorSession({
    device,
    entry,
    isOnline: useIsOnline(),
    locale: useLocale(),
    onShowConflict: () => router.push(`/devices/${device.id}/conflict`),
    onCancelError: showErrorToast,
  });
  const { isTyping, startTyping, stopTyping } = useTypingMode(session);
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;

  useSocketEvent('deploy', ({ scriptId, state }) => {
    if (scriptId !== entry.savedScript?.id) return;
    if (state === 'running') playHaptic('success');
    if (state === 'failed') playHaptic('error');
  });

  function checkScript() {
    stopTyping();
    const hasProblems = session.checkScript().length > 0;
    playHaptic(hasProblems ? 'error' : 'success');
    if (!hasProblems) showToast(t('problems.none'));
  }

  function sendScript() {
    stopTyping();
    session.sendScript();
  }

  return (
    <Screen
      header={
        <DeviceHeader
          section="editor"
          title={entry.filename}
          subtitle={`${device.name} · ${t(`saveState.${session.saveState}`)}`}
          actions={<ScriptMenu scripts={scripts} entry={entry} onOpen={stopTyping} />}
        />
      }
    >
      {!isTyping && <OfflineBanner message={t('offline')} />}
      {!(isTyping && isShortScreen) && (
        <EditorToolbar
          canSave={session.canSave}
          canSend={session.canSend}
          onCheck={checkScript}
          onSave={session.saveScript}
          onAskAssistant={() =>
            openAssistant({ deviceId: device.id, filename: entry.filename, script: entry.content })
          }
          onSend={sendScript}
        />
      )}
      <CodeArea session={session} onFocus={startTyping} />
      <ProblemPanel key={String(isTyping)} session={session} startsExpanded={!isTyping} />
      <EditorFooter session={session} isTyping={isTyping} />
      {isTyping && <SymbolRow runCommand={session.runCommand} onHideKeyboard={stopTyping} />}
    </Screen>
  );
}
