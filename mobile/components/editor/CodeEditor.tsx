'use dom';

import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { useCodeView, type CodeViewProps } from '@tinwire/editor/view';
import { useFonts } from 'expo-font';
import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, type Ref } from 'react';

const FONTS = {
  'JetBrains Mono': JetBrainsMono_400Regular,
  'JetBrains Mono Bold': JetBrainsMono_700Bold,
};

/** Runs in a web view. Every render sends all props to it, which is why the text is not a prop. */
export default function CodeEditor({ ref, onReady, ...props }: CodeViewProps & { dom: DOMProps }) {
  useFonts(FONTS);
  const { containerRef, handle } = useCodeView(props);

  // Expo's type demands methods that take any JSON, which rules out a typed command.
  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () => handle as unknown as DOMImperativeFactory,
    [handle],
  );

  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    reportReady();
  }, []);

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
}
