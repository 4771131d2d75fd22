import { expect, test } from 'vitest';
import { Canvas } from './canvas';

const WHITE = 0xffffff;
const STYLE = { size: 1, color: WHITE, background: 0 };

function drawRows(width, height, draw) {
  const rows = Array.from({ length: height }, () => Array(width).fill('.'));
  const fillRectangle = (x, y, columnCount, rowCount, color) => {
    for (let row = y; row < y + rowCount; row++) {
      rows[row].splice(x, columnCount, ...Array(columnCount).fill(color ? '#' : '.'));
    }
  };
  draw(new Canvas({ width, height, fillRectangle }));
  return rows.map((row) => row.join(''));
}

test('a line includes both ends', () => {
  const rows = drawRows(3, 3, (canvas) => canvas.drawLine(2, 0, 0, 2, WHITE));
  expect(rows).toEqual(['..#', '.#.', '#..']);
});

test('an outline lies inside its width and height', () => {
  const rows = drawRows(5, 3, (canvas) => canvas.strokeRectangle(0, 0, 4, 3, WHITE));
  expect(rows).toEqual(['####.', '#..#.', '####.']);
});

test('what falls outside the surface is clipped', () => {
  const rows = drawRows(3, 2, (canvas) => canvas.fillRectangle(1, -5, 10, 6, WHITE));
  expect(rows).toEqual(['.##', '...']);
});

test('a glyph is five columns by seven rows', () => {
  const rows = drawRows(5, 7, (canvas) => canvas.drawText('F', 0, 0, STYLE));
  expect(rows).toEqual(['#####', '#....', '#....', '####.', '#....', '#....', '#....']);
});

test('size multiplies each pixel of a glyph', () => {
  const rows = drawRows(12, 3, (canvas) => canvas.drawText('T', 0, 0, { ...STYLE, size: 2 }));
  expect(rows).toEqual(['##########..', '##########..', '....##......']);
});

test('a line feed continues eight rows below', () => {
  expect(drawRows(5, 9, (canvas) => canvas.drawText('.\nT', 0, 0, STYLE))[8]).toBe('#####');
});
