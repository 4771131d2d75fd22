import type { EditorSession } from '@tinwire/editor';
import type { DOMProps } from 'expo/dom';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStyles, useScheme } from '../../constants/theme';
import { typography } from '../../constants/typography';
import CodeEditor from './CodeEditor';
import { CodeSkeleton } from './CodeSkeleton';

const WEB_VIEW_OPTIONS: DOMProps = {
  // Only react-native-webview can open the keyboard from code, as a jump to a line does.
  useExpoDOMWebView: false,
  keyboardDisplayRequiresUserAction: false,
  hideKeyboardAccessoryView: true,
  // CodeMirror scrolls its own content, and the screen makes room for the keyboard.
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
  // Android would apply the font scale a second time.
  textZoom: 100,
};

export function CodeArea({ session, onFocus }: { session: EditorSession; onFocus: () => void }) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.area}>
      <CodeEditor
        {...session.viewProps}
        dom={WEB_VIEW_OPTIONS}
        colorScheme={useScheme()}
        fontSize={typography.code.fontSize * fontScale}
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
