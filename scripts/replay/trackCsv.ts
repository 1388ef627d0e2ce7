import { CsvError, parse } from 'csv-parse/browser/esm/sync';

import { positionSchema } from '@core/geo/position';
import type { Fix } from '@core/watch/fix';

import { InputError } from './inputError';

const COLUMNS = ['t_ms', 'lat', 'lon', 'accuracy_m'] as const;
const DEFAULT_ACCURACY_M = 5;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
/** Two or more separators, so that none of them can be a decimal mark. */
const GROUPED_INTEGER_PATTERN = /^\d{1,3}([.,\s]\d{3}){2,}$/;

type Column = (typeof COLUMNS)[number];

interface Row {
  record: Partial<Record<Column, string>>;
  info: { lines: number };
}

function createCellError({ record, info }: Row, column: Column, problem: string): InputError {
  return new InputError(`Line ${info.lines}: ${column} "${record[column] ?? ''}" ${problem}.`);
}

function parseNumber(row: Row, column: Column): number {
  const text = row.record[column]?.trim() ?? '';
  if (column === 't_ms' && GROUPED_INTEGER_PATTERN.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  if (!DECIMAL_PATTERN.test(text)) throw createCellError(row, column, 'is not a plain number');
  return Number(text.replace(',', '.'));
}

function parseTimestamp(row: Row, previousRow: Row | undefined): number {
  const timestamp = parseNumber(row, 't_ms');
  // A spreadsheet saves 1800000003000 as 1.8E+12, which discards the time of day.
  if (/e/i.test(row.record.t_ms ?? '')) {
    throw createCellError(row, 't_ms', 'is rounded. Format the column as a whole number');
  }
  if (previousRow && timestamp < parseNumber(previousRow, 't_ms')) {
    throw createCellError(row, 't_ms', 'is before the previous row. Sort the rows by t_ms');
  }
  return timestamp;
}

function parseCoordinate(row: Row, column: 'lat' | 'lon'): number {
  const result = positionSchema.shape[column].safeParse(parseNumber(row, column));
  if (!result.success) throw createCellError(row, column, 'is out of range for decimal degrees');
  return result.data;
}

function parseHeader(cells: string[], lineNumber: number): string[] {
  const names = cells.map((cell) => cell.trim().toLowerCase());
  for (const column of COLUMNS) {
    if (names.filter((name) => name === column).length !== 1) {
      throw new InputError(`Line ${lineNumber}: the header needs exactly one ${column} column.`);
    }
  }
  return names;
}

/** Skips any title above the header, whose delimiter applies to the whole file. */
function parseRows(text: string): Row[] {
  const lines = text.split(/\r\n?|\n/);
  const headerIndex = lines.findIndex((line) => /\bt_ms\b/i.test(line));
  if (headerIndex < 0) {
    throw new InputError(`Line 1: expected the header ${COLUMNS.join(',')} in a UTF-8 CSV file.`);
  }
  try {
    return parse<Row>(lines.fill('', 0, headerIndex).join('\n'), {
      columns: (cells) => parseHeader(cells, headerIndex + 1),
      delimiter: lines[headerIndex]?.match(/[,;\t|]/)?.[0] ?? ',',
      info: true,
      relax_column_count_less: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      bom: true,
      trim: true,
    });
  } catch (error) {
    throw error instanceof CsvError ? new InputError(error.message) : error;
  }
}

/** Reads a `t_ms,lat,lon,accuracy_m` track. Throws an `InputError` that names the faulty line. */
export function parseTrackCsv(text: string): Fix[] {
  const rows = parseRows(text);
  if (rows.length === 0) throw new InputError('The file has a header but no fixes.');
  return rows.map((row, index) => ({
    t: parseTimestamp(row, rows[index - 1]),
    lat: parseCoordinate(row, 'lat'),
    lon: parseCoordinate(row, 'lon'),
    accuracyM: row.record.accuracy_m?.trim() ? parseNumber(row, 'accuracy_m') : DEFAULT_ACCURACY_M,
  }));
}
