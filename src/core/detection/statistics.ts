export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getStandardDeviation(values: number[]): number {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
}

/** Keeps lists of lengths short in the stored JSON. */
export function roundToDecimetre(lengthM: number): number {
  // Adding zero turns -0, which JSON cannot represent, into 0.
  return Math.round(lengthM * 10) / 10 + 0;
}
