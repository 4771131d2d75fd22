import { CHIP_NAMES } from '@tinwire/protocol';
import type { Wire, Wiring } from '@tinwire/reference';
import { fontSize, terminalColors } from '@tinwire/theme';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';
import { applyOpacity, createStyles, radius, spacing, usePalette } from '../../constants/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { Text } from '../ui';

const ROW_HEIGHT = 30;
const TERMINAL_SIZE = 10;

/** Red for the supply and dark for ground, as with real jumper wires. */
const WIRE_COLORS = { power: 'statusError', ground: 'textSecondary', signal: 'chartBlue' } as const;

/** The board on the left and the part on the right, with one row for each wire. */
export function WiringDiagram({ wiring: { partName, wires } }: { wiring: Wiring }) {
  const { t } = useTranslation('reference', { keyPrefix: 'wiring' });
  const styles = useStyles();
  const description = wires
    .map((wire) => t(wire.resistor ? 'wireWithResistor' : 'wire', { ...wire }))
    .join('. ');
  return (
    <View accessible role="img" aria-label={description} style={styles.diagram}>
      <View style={[styles.module, styles.board]}>
        <Label text={CHIP_NAMES.S3} style={styles.boardName} />
        {wires.map(({ boardPin }, index) => (
          <Label key={index} text={boardPin} style={styles.boardPin} />
        ))}
      </View>
      <View style={styles.wires}>
        {wires.map((wire, index) => (
          <WireLine key={index} wire={wire} />
        ))}
      </View>
      <View style={[styles.module, styles.part]}>
        <Label text={partName} style={styles.partName} />
        {wires.map(({ partPin }, index) => (
          <Label key={index} text={partPin} />
        ))}
      </View>
    </View>
  );
}

function Label({ text, style }: { text: string; style?: TextStyle }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant="code" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={style}>
        {text}
      </Text>
    </View>
  );
}

function WireLine({ wire: { kind, resistor } }: { wire: Wire }) {
  const styles = useStyles();
  const color = usePalette()[WIRE_COLORS[kind]];
  const terminal = <View style={[styles.terminal, { borderColor: color }]} />;
  const segment = <View style={[styles.segment, { backgroundColor: color }]} />;
  return (
    <View style={styles.row}>
      {terminal}
      {segment}
      {resistor !== undefined && (
        <View style={[styles.resistor, { borderColor: color }]}>
          <Text variant="footnote" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {resistor}
          </Text>
        </View>
      )}
      {segment}
      {terminal}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  diagram: { flexDirection: 'row', padding: spacing.lg },
  module: {
    minWidth: 76,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  board: { alignItems: 'flex-end', backgroundColor: terminalColors.background },
  boardName: { fontSize: fontSize.xs, color: terminalColors.input },
  boardPin: { color: terminalColors.output },
  part: { backgroundColor: applyOpacity(palette.accent) },
  partName: { fontSize: fontSize.xs, color: palette.accent },
  // The terminals overlap the edges of both modules.
  wires: {
    flex: 1,
    zIndex: 1,
    marginHorizontal: -TERMINAL_SIZE / 2,
    paddingTop: ROW_HEIGHT + spacing.xs,
  },
  row: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  terminal: {
    width: TERMINAL_SIZE,
    height: TERMINAL_SIZE,
    borderWidth: 2.5,
    borderRadius: radius.full,
    backgroundColor: palette.surface,
  },
  segment: { flex: 1, height: 2.5 },
  resistor: { paddingHorizontal: spacing.xs, borderWidth: 2, borderRadius: 3 },
}));
