import { palettes } from '@tinwire/theme';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../constants/theme';

const SIGNAL_RADII = [76, 118, 160];
const PIN_POSITIONS = Array.from({ length: 11 }, (_, index) => 17 + index * 12);
const TRACES = 'M160 238V104M136 238V226L120 210H92L76 194V188M184 238V226L200 210H228L244 194V188';
const PADS = [
  { cx: 160, cy: 104 },
  { cx: 76, cy: 188 },
  { cx: 244, cy: 188 },
];
const CHART_LINE = 'M0 58C14 58 18 50 32 52S52 66 68 62 88 40 106 42 126 52 142 40 160 28 184 32';

/** A board whose traces lead to a chart, a gauge and a switch. */
export function SignInIllustration() {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 320 328" style={StyleSheet.absoluteFill}>
        {SIGNAL_RADII.map((radius) => (
          <Circle key={radius} cx={160} cy={166} r={radius} fill={palette.accent} opacity={0.055} />
        ))}
        <ChartTile />
        <GaugeTile />
        <SwitchTile />
        <G stroke={palette.accent} strokeWidth={3} strokeLinejoin="round">
          <Path d={TRACES} fill="none" />
          {PADS.map((pad) => (
            <Circle key={pad.cx} {...pad} r={4.5} fill={palette.surface} />
          ))}
        </G>
        <Board />
      </Svg>
    </View>
  );
}

function TileBase({ width, height, color }: { width: number; height: number; color: string }) {
  const palette = usePalette();
  return (
    <>
      <Rect width={width} height={height} rx={14} fill={palette.surface} stroke={palette.border} />
      <Circle cx={17} cy={17} r={5} fill={color} />
      <Rect x={28} y={14} width={34} height={6} rx={3} fill={palette.border} />
    </>
  );
}

function ChartTile() {
  const { chartTeal, surface } = usePalette();
  return (
    <G transform="translate(68 20)">
      <TileBase width={184} height={84} color={chartTeal} />
      <Path
        d={`${CHART_LINE}V70a14 14 0 0 1-14 14H14a14 14 0 0 1-14-14Z`}
        fill={chartTeal}
        opacity={0.12}
      />
      <Path d={CHART_LINE} fill="none" stroke={chartTeal} strokeWidth={2.5} />
      <Circle cx={142} cy={40} r={5} fill={chartTeal} stroke={surface} strokeWidth={2} />
    </G>
  );
}

function GaugeTile() {
  const { chartBlue } = usePalette();
  return (
    <G transform="translate(20 116)">
      <TileBase width={112} height={72} color={chartBlue} />
      <G fill="none" stroke={chartBlue} strokeWidth={8} strokeLinecap="round">
        <Path d="M32 56a24 24 0 0 1 48 0" opacity={0.2} />
        <Path d="M32 56a24 24 0 0 1 36-20.8" />
      </G>
    </G>
  );
}

function SwitchTile() {
  const { accent, thumb } = usePalette();
  return (
    <G transform="translate(188 116)">
      <TileBase width={112} height={72} color={accent} />
      <Rect x={32} y={30} width={48} height={28} rx={14} fill={accent} />
      <Circle cx={66} cy={44} r={11.5} fill={thumb} />
    </G>
  );
}

/** A circuit board is dark in both colour schemes. */
function Board() {
  const {
    accent,
    borderStrong,
    statusSuccess,
    surface,
    surfaceSecondary,
    textPrimary,
    textSecondary,
  } = palettes.dark;
  return (
    <G transform="translate(83 234)">
      <Rect
        width={154}
        height={74}
        rx={10}
        fill={surface}
        stroke={borderStrong}
        strokeWidth={1.5}
      />
      <Rect x={-7} y={27} width={24} height={20} rx={4} fill={textSecondary} />
      {PIN_POSITIONS.map((x) => (
        <G key={x} fill={accent}>
          <Circle cx={x} cy={8} r={2.8} />
          <Circle cx={x} cy={66} r={2.8} />
        </G>
      ))}
      <Circle cx={40} cy={25} r={7} fill={statusSuccess} opacity={0.25} />
      <Circle cx={40} cy={25} r={3} fill={statusSuccess} />
      <Rect x={31} y={38} width={18} height={18} rx={2} fill={surfaceSecondary} />
      <Rect x={66} y={18} width={52} height={38} rx={4} fill={textPrimary} opacity={0.85} />
      <Path d="M126 21h17v8h-11v8h11v8h-11v8h11" fill="none" stroke={accent} strokeWidth={2.2} />
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 160, maxHeight: 440 },
});
