/** Returns the `quantile` (0 to 1) of `values`, or 0 when there are none. */
export function computeQuantile(values: Float32Array, quantile: number): number {
  return values.slice().sort()[Math.floor(values.length * quantile)] ?? 0;
}

export function computeMean(values: Float32Array): number {
  let sum = 0;
  for (let index = 0, length = values.length; index < length; index++) sum += values[index];
  return sum / values.length;
}
