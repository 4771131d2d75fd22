import type { EditorSession } from '@tinwire/editor';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

/**
 * Whether the typing aids are shown. They follow the keyboard, which Android's back button hides
 * without a blur, and also appear on focus, because a hardware keyboard shows nothing.
 */
export function useTypingMode(session: EditorSession) {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isScreenFocused = useIsFocused();
  const [isTyping, setIsTyping] = useState(false);

  function stopTyping() {
    session.runCommand({ type: 'blur' });
    void KeyboardController.dismiss();
    setIsTyping(false);
  }

  useEffect(() => setIsTyping(isKeyboardVisible), [isKeyboardVisible]);

  const handleScreenBlur = useEffectEvent(stopTyping);
  useEffect(() => {
    if (!isScreenFocused) handleScreenBlur();
  }, [isScreenFocused]);

  return { isTyping, startTyping: () => setIsTyping(true), stopTyping };
}
