import type { EditorSession } from '@tinwire/editor';
import { useCodeView } from '@tinwire/editor/view';
import { useEffect, useEffectEvent, useImperativeHandle, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './ScriptEditor.module.css';

const FONT_SIZE = 14;
const CSP_NONCE = document.querySelector<HTMLMetaElement>('meta[property=csp-nonce]')?.nonce;
const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

function subscribeToScheme(listener: () => void) {
  darkSchemeQuery.addEventListener('change', listener);
  return () => darkSchemeQuery.removeEventListener('change', listener);
}

export function CodeEditor({ ref, onReady, ...listeners }: EditorSession['viewProps']) {
  const { t } = useTranslation('editor');
  const isDark = useSyncExternalStore(subscribeToScheme, () => darkSchemeQuery.matches);
  const { containerRef, handle } = useCodeView({
    ...listeners,
    colorScheme: isDark ? 'dark' : 'light',
    fontSize: FONT_SIZE,
    label: t('code.label'),
    placeholder: t('code.placeholder'),
    cspNonce: CSP_NONCE,
  });
  useImperativeHandle(ref, () => handle, [handle]);

  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);

  return <div ref={containerRef} className={styles.code} />;
}
