import { useMemo, useState } from 'react';
import { computeDiffRows } from './diffRows';

const PAGE_ROW_COUNT = 200;

/** The rows of a diff, a page at a time, because two scripts can differ in thousands of lines. */
export function useDiffRows(oldText: string, newText: string) {
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const rows = useMemo(() => computeDiffRows(oldText, newText), [oldText, newText]);
  return {
    rows: rows.slice(0, rowCount),
    hasMoreRows: rows.length > rowCount,
    showMoreRows: () => setRowCount(rowCount + PAGE_ROW_COUNT),
  };
}
