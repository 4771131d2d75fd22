import type { EditorSession } from '@tinwire/editor';
import type { DOMProps } from 'expo/dom';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStyles, useScheme } from '../../constants/theme';
import { typography } from '../../constants/typography';
import CodeEditor from './CodeEditor';
import { CodeSkeleton } from './CodeSkeleton';

const IS_ANDROID = Platform.OS === 'android';

const WEB_VIEW_OPTIONS: DOMProps = {
  // On iOS, only react-native-webview can open the keyboard from code, as a jump to a line does.
  // On Android, it injects the initial props after the page has tried to read them.
  useExpoDOMWebView: IS_ANDROID,
  keyboardDisplayRequiresUserAction: false,
  hideKeyboardAccessoryView: true,
  // CodeMirror scrolls its own content, and the screen makes room for the keyboard.
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
};

export function CodeArea({ session, onFocus }: { session: EditorSession; onFocus: () => void }) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // Android's web view applies the font scale itself.
  const fontSize = typography.code.fontSize * (IS_ANDROID ? 1 : fontScale);
  return (
    <View style={styles.area}>
      <CodeEditor
        {...session.viewProps}
        dom={WEB_VIEW_OPTIONS}
        colorScheme={useScheme()}
        fontSize={fontSize}
        label={t('code.label')}
        placeholder={t('code.placeholder')}
        onFocus={onFocus}
      />
      {!session.isViewReady && (
        <View style={StyleSheet.absoluteFill}>
          <CodeSkeleton />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  area: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
