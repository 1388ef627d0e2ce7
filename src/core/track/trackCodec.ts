import { fromByteArray, toByteArray } from 'base64-js';

import type { TrackFix } from './trackFix';
import { decodeVarints, encodeVarints } from './varint';

const MICRODEGREES_PER_DEGREE = 1e6;
const DECIMETRES_PER_METRE = 10;
const MAX_ACCURACY_M = 1e6;
const FIELD_COUNT = 4;
const CHECKSUM_MULTIPLIER = 31;
const CHECKSUM_MODULUS = 1_000_003;

/** Seconds, two coordinates in microdegrees, and decimetres of accuracy with the accepted bit. */
function quantizeFix({ t, lat, lon, accuracyM, isAccepted }: TrackFix): number[] {
  const accuracyDm = Math.round(Math.min(accuracyM, MAX_ACCURACY_M) * DECIMETRES_PER_METRE);
  return [
    Math.floor(t / 1000),
    Math.round(lat * MICRODEGREES_PER_DEGREE),
    Math.round(lon * MICRODEGREES_PER_DEGREE),
    2 * Math.max(1, accuracyDm) + Number(isAccepted),
  ];
}

function dequantizeFix([seconds = 0, lat = 0, lon = 0, quality = 0]: number[]): TrackFix {
  return {
    t: seconds * 1000,
    lat: lat / MICRODEGREES_PER_DEGREE,
    lon: lon / MICRODEGREES_PER_DEGREE,
    accuracyM: Math.floor(quality / 2) / DECIMETRES_PER_METRE,
    isAccepted: quality % 2 === 1,
  };
}

/** One altered delta would shift every later fix and still look like a valid track. */
function getChecksum(deltas: number[]): number {
  return Math.abs(
    deltas.reduce((sum, delta) => (sum * CHECKSUM_MULTIPLIER + delta) % CHECKSUM_MODULUS, 1),
  );
}

/** Base64 of each field's difference from the previous fix, followed by a checksum. */
export function encodeTrack(fixes: TrackFix[]): string {
  const fields = fixes.flatMap(quantizeFix);
  const deltas = fields.map((field, index) => field - (fields[index - FIELD_COUNT] ?? 0));
  return fromByteArray(encodeVarints([...deltas, getChecksum(deltas)]));
}

/** Inverse of `encodeTrack`. Throws when `text` is corrupt. */
export function decodeTrack(text: string): TrackFix[] {
  const deltas = decodeVarints(toByteArray(text));
  const checksum = deltas.pop();
  if (checksum !== getChecksum(deltas)) {
    throw new Error(`Track checksum ${checksum} does not match ${deltas.length} deltas`);
  }
  const fixes: TrackFix[] = [];
  let fields = new Array<number>(FIELD_COUNT).fill(0);
  for (let offset = 0; offset < deltas.length; offset += FIELD_COUNT) {
    fields = fields.map((field, index) => field + (deltas[offset + index] ?? 0));
    fixes.push(dequantizeFix(fields));
  }
  return fixes;
}
