import type { ColorName, Palette } from '@tinwire/theme';

export const ILLUSTRATION_VIEW_BOX = '0 0 360 150';

/** An SVG path. It is stroked with round caps if it has a `strokeWidth`, and filled otherwise. */
interface Shape {
  path: string;
  color: ColorName | `#${string}`;
  strokeWidth?: number;
  opacity?: number;
}

/** The board looks the same in both colour schemes. */
const MATERIALS = {
  board: '#1F1C19',
  boardEdge: '#6A6056',
  copper: '#E8A273',
  metal: '#CFC8BE',
  plug: '#B3AA9E',
  plastic: '#453F39',
  unlit: '#6A6056',
  green: '#5CBF7F',
  red: '#F2615A',
} as const;

const PIN_COUNT = 11;
const PIN_PITCH = 14;

function drawCircle(x: number, y: number, radius: number): string {
  const drawHalfCircle = (offset: number) => `a${radius} ${radius} 0 1 0 ${offset} 0`;
  return `M${x - radius} ${y}${drawHalfCircle(2 * radius)}${drawHalfCircle(-2 * radius)}`;
}

function drawRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const drawCorner = (dx: number, dy: number) =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${drawCorner(1, 1)}V${y + height - radius}${drawCorner(-1, 1)}` +
    `H${x + radius}${drawCorner(-1, -1)}V${y + radius}${drawCorner(1, -1)}z`
  );
}

function drawPinRow(y: number): string {
  return Array.from({ length: PIN_COUNT }, (_, index) =>
    drawCircle(130 + index * PIN_PITCH, y, 3),
  ).join('');
}

/** The cable starts far outside the view box, so that it reaches the edge of a wider frame. */
function drawCable(plugX: number): Shape[] {
  return [
    { path: `M-400 95H${plugX - 90}c50 0 50-20 92-20`, color: 'borderStrong', strokeWidth: 6 },
    { path: drawRectangle(plugX + 24, 68, 22, 14, 3), color: MATERIALS.plug },
    { path: drawRectangle(plugX, 63, 32, 24, 5), color: 'borderStrong' },
  ];
}

function drawBoard(ledColor: Shape['color']): Shape[] {
  const outline = drawRectangle(112, 32, 176, 86, 10);
  return [
    { path: outline, color: MATERIALS.board },
    { path: outline, color: MATERIALS.boardEdge, strokeWidth: 1 },
    { path: drawPinRow(41) + drawPinRow(109), color: MATERIALS.copper },
    { path: 'M260 55h18v10h-12v10h12v10h-12v10h12', color: MATERIALS.copper, strokeWidth: 3 },
    { path: drawRectangle(104, 65, 24, 20, 3), color: MATERIALS.metal },
    { path: drawRectangle(192, 53, 58, 44, 4), color: MATERIALS.metal },
    {
      path: drawRectangle(137, 52, 14, 14, 2) + drawRectangle(137, 84, 14, 14, 2),
      color: MATERIALS.metal,
    },
    { path: drawCircle(144, 59, 4) + drawCircle(144, 91, 4), color: MATERIALS.plastic },
    { path: drawRectangle(162, 77, 20, 20, 3), color: MATERIALS.plastic },
    { path: drawCircle(172, 61, 9), color: ledColor, opacity: 0.3 },
    { path: drawCircle(172, 61, 4), color: ledColor },
  ];
}

function drawWaves(color: ColorName): Shape[] {
  return [
    { path: 'M301 65a15 15 0 0 1 0 20', color, strokeWidth: 4 },
    { path: 'M311 56a28 28 0 0 1 0 38', color, strokeWidth: 4, opacity: 0.65 },
    { path: 'M321 47a41 41 0 0 1 0 56', color, strokeWidth: 4, opacity: 0.3 },
  ];
}

const PLUGGED_CABLE = drawCable(72);

const BOOT_BUTTON_HIGHLIGHT: Shape[] = [
  { path: drawCircle(144, 91, 24), color: MATERIALS.copper, opacity: 0.35 },
  { path: drawCircle(144, 91, 15), color: 'thumb', strokeWidth: 2.5 },
];

const LAPTOP: Shape[] = [
  { path: 'M178 116c36 0 26-34 60-34', color: 'borderStrong', strokeWidth: 4 },
  { path: drawRectangle(42, 28, 126, 84, 8), color: MATERIALS.boardEdge },
  { path: drawRectangle(48, 34, 114, 72, 3), color: 'surface' },
  { path: drawRectangle(28, 112, 154, 9, 4), color: 'borderStrong' },
  { path: 'M108 44l-13 18h9l-2 14 13-18h-9z', color: 'accent' },
  { path: 'M68 90h74', color: 'border', strokeWidth: 6 },
  { path: 'M68 90h46', color: 'accent', strokeWidth: 6 },
  { path: drawRectangle(242, 58, 92, 48, 6), color: MATERIALS.board },
  { path: drawRectangle(242, 58, 92, 48, 6), color: MATERIALS.boardEdge, strokeWidth: 1 },
  {
    path: drawRectangle(234, 76, 18, 12, 2) + drawRectangle(278, 69, 32, 26, 3),
    color: MATERIALS.metal,
  },
  { path: 'M316 70h11v6h-7v6h7v6h-7v6h7', color: MATERIALS.copper, strokeWidth: 2 },
  { path: drawCircle(265, 73, 3), color: MATERIALS.green },
  { path: drawRectangle(259, 83, 12, 12, 2), color: MATERIALS.plastic },
];

const SCENES = {
  unplugged: [...drawCable(38), ...drawBoard(MATERIALS.unlit)],
  plugged: [...PLUGGED_CABLE, ...drawBoard(MATERIALS.green)],
  failed: [...PLUGGED_CABLE, ...drawBoard(MATERIALS.red)],
  bootButton: [...PLUGGED_CABLE, ...drawBoard(MATERIALS.red), ...BOOT_BUTTON_HIGHLIGHT],
  wifi: [...PLUGGED_CABLE, ...drawBoard(MATERIALS.green), ...drawWaves('accent')],
  online: [...PLUGGED_CABLE, ...drawBoard(MATERIALS.green), ...drawWaves('statusSuccess')],
  computer: LAPTOP,
};

export type SceneName = keyof typeof SCENES;

function isColorName(color: Shape['color']): color is ColorName {
  return !color.startsWith('#');
}

/** Returns the props of each SVG path of a scene, from back to front. */
export function drawScene(name: SceneName, palette: Palette) {
  return SCENES[name].map(({ path, color, strokeWidth, opacity }) => {
    const paint = isColorName(color) ? palette[color] : color;
    return {
      d: path,
      fill: strokeWidth ? 'none' : paint,
      stroke: strokeWidth ? paint : 'none',
      strokeLinecap: 'round',
      strokeWidth,
      opacity,
    } as const;
  });
}
