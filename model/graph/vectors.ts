export type Vector = Float64Array;

export function computeDotProduct(first: Vector, second: Vector): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
  return sum;
}

/** `target += scale · source` */
export function addScaledVector(target: Vector, source: Vector, scale: number): void {
  for (let index = 0; index < target.length; index++) target[index] += scale * source[index];
}

/** Copies `values` into rows of `rowLength`, padding the last row with zeros. */
export function splitIntoRows(values: ArrayLike<number>, rowLength: number): Vector[] {
  const rowCount = Math.ceil(values.length / rowLength);
  const matrix = new Float64Array(rowCount * rowLength);
  matrix.set(values);
  return Array.from({ length: rowCount }, (_, row) =>
    matrix.subarray(row * rowLength, (row + 1) * rowLength),
  );
}

/** Returns the dot product of each of `rows` with each of `basis`, as a row-major matrix. */
export function projectRows(rows: readonly Vector[], basis: readonly Vector[]): number[] {
  return rows.flatMap((row) => basis.map((direction) => computeDotProduct(row, direction)));
}
