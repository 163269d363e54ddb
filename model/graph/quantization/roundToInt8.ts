import { type Constant, getValues, type GraphNode } from '../graph';
import { getShape } from '../shapes';
import { addScaledVector, computeDotProduct, splitIntoRows, type Vector } from '../vectors';

const MAX_INT8 = 127;
/** The assumed power of the inputs that calibration does not span, relative to the power of those it does. */
const DAMPING = 0.3;

/**
 * Quantizes `weights` symmetrically, with one scale per output channel. As in GPTQ, each weight is adjusted
 * before it is rounded, to cancel the error that the earlier weights of its row cause on `calibrationInputs`.
 */
export function roundToInt8(weights: GraphNode, calibrationInputs: readonly Vector[]): Constant {
  const shape = getShape(weights);
  const columns = Array.from(calibrationInputs[0], (_, columnIndex) =>
    Float64Array.from(calibrationInputs, (input) => input[columnIndex]),
  );
  const gains = computeFeedbackGains(columns);
  const values = new Int8Array(shape[0] * columns.length);
  const scales = new Float32Array(shape[0]);

  splitIntoRows(getValues(weights), columns.length).forEach((row, rowIndex) => {
    const maxMagnitude = row.reduce((max, weight) => Math.max(max, Math.abs(weight)), Number.EPSILON);
    const scale = Math.fround(maxMagnitude / MAX_INT8);
    const outputErrors = new Float64Array(calibrationInputs.length);
    for (let columnIndex = 0; columnIndex < row.length; columnIndex++) {
      const target = row[columnIndex] + computeDotProduct(gains[columnIndex], outputErrors);
      const value = Math.max(-MAX_INT8, Math.min(MAX_INT8, Math.round(target / scale)));
      addScaledVector(outputErrors, columns[columnIndex], row[columnIndex] - value * scale);
      values[rowIndex * row.length + columnIndex] = value;
    }
    scales[rowIndex] = scale;
  });
  return { kind: 'constant', shape, values, scales };
}

/**
 * For each column, returns the vector that maps the output errors to the column's share of the
 * ridge-regression correction by it and all later columns. This is recursive least squares, run backwards.
 */
function computeFeedbackGains(columns: readonly Vector[]): Vector[] {
  const totalPower = columns.reduce((sum, column) => sum + computeDotProduct(column, column), 0);
  const ridge = (DAMPING * totalPower) / columns.length;
  const inverseCovariance = Array.from(columns[0], (_, index) =>
    new Float64Array(columns[0].length).with(index, 1),
  );

  const gains: Vector[] = [];
  for (const column of columns.toReversed()) {
    const direction = Float64Array.from(inverseCovariance, (row) => computeDotProduct(row, column));
    const denominator = ridge + computeDotProduct(column, direction);
    const gain = direction.map((value) => value / denominator);
    inverseCovariance.forEach((row, index) => addScaledVector(row, direction, -gain[index]));
    gains.push(gain);
  }
  return gains.toReversed();
}
