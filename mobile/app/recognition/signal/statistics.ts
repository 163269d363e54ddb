/** Returns the `quantile` (0 to 1) of `values`, or 0 when there are none. */
export function computeQuantile(values: Float32Array, quantile: number): number {
  return values.slice().sort()[Math.floor(values.length * quantile)] ?? 0;
}
