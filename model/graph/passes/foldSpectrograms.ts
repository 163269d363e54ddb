import { createFilterBank } from '../filterBank';
import {
  createFloats,
  createReshape,
  getValues,
  type GraphNode,
  matchChain,
  replaceOperations,
} from '../graph';
import { getShape } from '../shapes';

const MEL_PROJECTION = ['RESHAPE', 'FULLY_CONNECTED'] as const;
const REAL_FFT = ['RESHAPE', 'CAST', 'SQUEEZE', 'RFFT2D', 'EXPAND_DIMS', 'MUL'] as const;
const FRAMING = ['RESHAPE', 'GATHER', 'RESHAPE', 'STRIDED_SLICE'] as const;
const FRAME_INDICES = ['ADD', 'RESHAPE', 'MUL', 'RANGE'] as const;

/**
 * Replaces framing, window, FFT and mel projection with one strided convolution. BirdNET keeps the real part
 * of the FFT and squares only after the mel projection, so the four steps are one linear map.
 */
export function foldSpectrograms(output: GraphNode): GraphNode {
  return replaceOperations(output, (operation) => {
    const projection = matchChain(operation, MEL_PROJECTION)?.at(-1);
    const windowing = projection && matchChain(projection.inputs[0], REAL_FFT)?.at(-1);
    if (!projection || !windowing) return undefined;

    const window = getValues(windowing.inputs[1]);
    const { samples, hopLength } = readFraming(windowing.inputs[0], window.length);
    const signal = createReshape(samples, [1, 1, getShape(samples)[1], 1]);
    const spectrogram = createFilterBank(signal, computeKernel(window, projection.inputs[1]), hopLength);
    return createReshape(spectrogram, getShape(spectrogram).slice(1));
  });
}

/** The frames are gathered in blocks of samples: block index = frame index × blocks per hop + block offset. */
function readFraming(frames: GraphNode, frameLength: number): { samples: GraphNode; hopLength: number } {
  const framing = matchChain(frames, FRAMING);
  const indices = framing && matchChain(framing[1].inputs[1], FRAME_INDICES);
  if (!framing || !indices) throw new Error('The input of RFFT2D is not framed as tf.signal.frame does it');

  const [addition, , multiplication] = indices;
  const blockLength = frameLength / getValues(addition.inputs[1]).length;
  const [blocksPerHop] = getValues(multiplication.inputs[1]);
  return { samples: framing[3].inputs[0], hopLength: blocksPerHop * blockLength };
}

/** kernel[band][n] = window[n] · Σ mel[band][bin] · cos(2π · bin · n / frameLength) */
function computeKernel(window: ArrayLike<number>, melMatrix: GraphNode): GraphNode {
  const [bandCount, binCount] = getShape(melMatrix);
  const frameLength = window.length;
  const kernel = new Float64Array(bandCount * frameLength);
  getValues(melMatrix).forEach((weight, index) => {
    if (weight === 0) return;
    const bandStart = Math.floor(index / binCount) * frameLength;
    const radiansPerSample = (2 * Math.PI * (index % binCount)) / frameLength;
    for (let tap = 0; tap < frameLength; tap++) {
      kernel[bandStart + tap] += window[tap] * weight * Math.cos(radiansPerSample * tap);
    }
  });
  return createFloats(kernel, [bandCount, 1, frameLength, 1]);
}
