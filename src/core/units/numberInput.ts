/** A value read from user input, or the message to show beside the field. */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
/** `1,200` is 1200 in some locales and 1.2 in others. */
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Reads a non-negative decimal number with a point or a comma as its separator. */
export function parseNumber(text: string): ParseResult<number> {
  const trimmedText = text.trim();
  if (trimmedText === '') return { error: 'Enter a number.' };
  if (AMBIGUOUS_COMMA_PATTERN.test(trimmedText)) {
    return { error: 'Too many decimals.' };
  }
  const decimalText = trimmedText.replace(',', '.');
  if (!DECIMAL_PATTERN.test(decimalText)) return { error: 'Use figures only.' };
  if (decimalText.startsWith('-')) return { error: 'Can’t be negative.' };
  return { value: Number(decimalText) };
}

/** Reads a true bearing such as `45`, `045°` or `045°T`. */
export function parseBearing(text: string): ParseResult<number> {
  const result = parseNumber(text.trim().replace(/°? ?T?$/i, ''));
  if (result.error !== undefined || result.value > 360) return { error: 'Enter 0 to 360°.' };
  return result;
}
