import type { VariableType } from '@tinwire/protocol';
import { stringify, type Options } from 'csv-stringify/sync';
import type { RawPoint } from './rawPoints';

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  cast: {
    boolean: String,
    // A spreadsheet must not run a board's text as a formula. Negative numbers stay numbers.
    string: (value) => ({ value, escape_formulas: true }),
  },
};

function formatRow({ ts, value }: RawPoint): unknown[] {
  const cells = typeof value === 'object' ? [value.lat, value.lon] : [value];
  return [new Date(ts).toISOString(), ...cells];
}

/** Yields one header row, then the rows of each page. */
export async function* formatCsv(type: VariableType, pages: AsyncIterable<RawPoint[]>) {
  const isPosition = type === 'position';
  yield stringify([isPosition ? ['time', 'lat', 'lon'] : ['time', 'value']], {
    ...CSV_OPTIONS,
    // Excel needs the byte order mark to read text as UTF-8.
    bom: type === 'string',
  });
  for await (const page of pages) {
    const fittingPoints = page.filter(({ value }) => (typeof value === 'object') === isPosition);
    yield stringify(fittingPoints.map(formatRow), CSV_OPTIONS);
  }
}
