import { useEffect, useEffectEvent, useMemo, useRef, type Ref } from 'react';
import { CodeView, type Appearance } from './codeView';
import type { ViewHandle, ViewListeners, ViewState } from './messages';

export interface CodeViewProps extends Appearance, ViewListeners {
  ref: Ref<ViewHandle>;
  /** Called once `ref` takes commands, and again after a web view has been reloaded. */
  onReady: () => void;
}

/** Mounts CodeMirror in the element that gets `containerRef`. */
export function useCodeView(props: Appearance & ViewListeners) {
  const { colorScheme, fontSize, label, placeholder, cspNonce } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const viewRef = useRef<CodeView>(null);

  const onChange = useEffectEvent((content: string) => props.onChange(content));
  const onStateChange = useEffectEvent((state: ViewState) => props.onStateChange(state));
  const onFocus = useEffectEvent(() => props.onFocus?.());
  const getAppearance = useEffectEvent((): Appearance => props);

  useEffect(() => {
    if (!containerRef.current) return;
    const listeners = { onChange, onStateChange, onFocus };
    const view = new CodeView(containerRef.current, getAppearance(), listeners);
    viewRef.current = view;
    return () => view.destroy();
  }, []);

  useEffect(() => {
    viewRef.current?.setAppearance({ colorScheme, fontSize, label, placeholder, cspNonce });
  }, [colorScheme, fontSize, label, placeholder, cspNonce]);

  const handle = useMemo<ViewHandle>(
    () => ({ runCommand: (command) => viewRef.current?.runCommand(command) }),
    [],
  );
  return { containerRef, handle };
}
