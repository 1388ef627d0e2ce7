const CONTINUATION_BIT = 0x80;

/** Zigzag LEB128. It uses arithmetic because bitwise operators truncate to 32 bits. */
export function encodeVarints(integers: number[]): Uint8Array {
  const bytes: number[] = [];
  for (const integer of integers) {
    let remainder = integer < 0 ? -2 * integer - 1 : 2 * integer;
    while (remainder >= CONTINUATION_BIT) {
      bytes.push(CONTINUATION_BIT + (remainder % CONTINUATION_BIT));
      remainder = Math.floor(remainder / CONTINUATION_BIT);
    }
    bytes.push(remainder);
  }
  return Uint8Array.from(bytes);
}

/** Inverse of `encodeVarints`. Ignores an incomplete last integer. */
export function decodeVarints(bytes: Uint8Array): number[] {
  const integers: number[] = [];
  let zigzag = 0;
  let weight = 1;
  for (const byte of bytes) {
    zigzag += (byte % CONTINUATION_BIT) * weight;
    weight *= CONTINUATION_BIT;
    if (byte >= CONTINUATION_BIT) continue;
    integers.push(zigzag % 2 === 0 ? zigzag / 2 : -(zigzag + 1) / 2);
    zigzag = 0;
    weight = 1;
  }
  return integers;
}
