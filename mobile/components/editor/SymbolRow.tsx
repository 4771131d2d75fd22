import type { EditorSession } from '@tinwire/editor';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { createStyles, MIN_TOUCH_TARGET, radius, spacing } from '../../constants/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { playHaptic } from '../../lib/haptics';
import { IconButton, Text, Touchable } from '../ui';

/** Every symbol of Tin, the most frequent first. */
const SYMBOLS = [...'()":,=._><{}+-*/[]#%!°&|^\\'];

interface SymbolRowProps {
  runCommand: EditorSession['runCommand'];
  onHideKeyboard: () => void;
}

export function SymbolRow({ runCommand, onHideKeyboard }: SymbolRowProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        <Key symbol="⇥" label={t('actions.indent')} onPress={() => runCommand({ type: 'tab' })} />
        {SYMBOLS.map((symbol) => (
          <Key
            key={symbol}
            symbol={symbol}
            label={t('actions.insertSymbol', { symbol })}
            onPress={() => runCommand({ type: 'insert', text: symbol })}
          />
        ))}
      </ScrollView>
      <View style={styles.hideButton}>
        <IconButton
          icon="chevron-down"
          label={t('actions.hideKeyboard')}
          onPress={onHideKeyboard}
        />
      </View>
    </View>
  );
}

function Key({ symbol, label, onPress }: { symbol: string; label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={styles.touchTarget}
    >
      <View style={styles.key}>
        <Text variant="code" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.symbol}>
          {symbol}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  row: { flexDirection: 'row', paddingBottom: spacing.xs },
  keys: { paddingHorizontal: spacing.xs },
  touchTarget: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: 3 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.sm,
    backgroundColor: palette.surface,
  },
  symbol: { fontSize: 17, lineHeight: 24 },
  hideButton: { borderLeftWidth: 1, borderLeftColor: palette.border },
}));
