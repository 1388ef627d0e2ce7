import { z } from 'zod';

import {
  convertFromMetres,
  convertToMetres,
  getLengthUnit,
  unitSystemSchema,
  type UnitSystem,
} from './length';
import { parseNumber, type ParseResult } from './numberInput';

/**
 * The content of a length field. An unedited field holds `valueM`, so that display rounding and
 * unit conversion never alter it. An edited field holds its text and the units it was typed in.
 */
export const lengthInputSchema = z.union([
  z.object({ valueM: z.number() }),
  z.object({ text: z.string(), units: unitSystemSchema }),
]);

export type LengthInput = z.infer<typeof lengthInputSchema>;

/** Inclusive bounds in metres. */
interface LengthRange {
  min: number;
  max: number;
}

/** A `valueM` of null creates a blank field. */
export function createLengthInput(valueM: number | null): LengthInput {
  return valueM === null ? { text: '', units: 'metric' } : { valueM };
}

export function isBlankLengthInput(input: LengthInput): boolean {
  return 'text' in input && input.text.trim() === '';
}

function parseMetres(input: LengthInput): ParseResult<number> {
  if ('valueM' in input) return { value: input.valueM };
  const result = parseNumber(input.text);
  if (result.error !== undefined) return result;
  return { value: convertToMetres(result.value, input.units) };
}

function formatLength(lengthM: number, units: UnitSystem): string {
  return String(Number(convertFromMetres(lengthM, units).toFixed(1)));
}

/** The text that the field displays in `units`. */
export function formatLengthInput(input: LengthInput, units: UnitSystem): string {
  if ('valueM' in input) return formatLength(input.valueM, units);
  const { value } = parseMetres(input);
  return input.units === units || value === undefined ? input.text : formatLength(value, units);
}

/** Rounds both bounds inward, so that each figure in the message is itself accepted. */
function formatRangeError({ min, max }: LengthRange, units: UnitSystem): string {
  const lowerBound = Math.ceil(convertFromMetres(min, units) * 10) / 10;
  const upperBound = Math.floor(convertFromMetres(max, units));
  return `Enter ${lowerBound} to ${upperBound} ${getLengthUnit(units)}.`;
}

/** Returns the length in metres. `units` is used for the range message. */
export function parseLengthInput(
  input: LengthInput,
  range: LengthRange,
  units: UnitSystem,
): ParseResult<number> {
  const result = parseMetres(input);
  if (result.error !== undefined) return result;
  const isInRange = result.value >= range.min && result.value <= range.max;
  return isInRange ? result : { error: formatRangeError(range, units) };
}
