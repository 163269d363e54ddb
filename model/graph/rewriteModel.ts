import { WINDOW_SAMPLE_COUNT } from 'app/recognition/classifier';
import type { GraphNode } from './graph';
import { approximatePowers } from './passes/approximatePowers';
import { convertToPolyphase } from './passes/convertToPolyphase';
import { factorFilterBanks } from './passes/factorFilterBanks';
import { foldBandReversals } from './passes/foldBandReversals';
import { foldSpectrograms } from './passes/foldSpectrograms';
import { foldStridesIntoChannels } from './passes/foldStridesIntoChannels';
import { foldSymmetricFilters } from './passes/foldSymmetricFilters';
import { mergeTransposes } from './passes/mergeTransposes';
import { quantizeToInt8 } from './passes/quantizeToInt8';
import { removeDynamicReshapes } from './passes/removeDynamicReshapes';
import { rotateProjectionInputs } from './passes/rotateProjectionInputs';
import { simplifyNormalization } from './passes/simplifyNormalization';
import { storeAsFloat16 } from './passes/storeAsFloat16';
import { unfoldConvolutions } from './passes/unfoldConvolutions';
import { generateCalibrationWindow } from './quantization/calibrationAudio';
import { readModel } from './tflite/readModel';
import { writeModel } from './tflite/writeModel';

const CALIBRATION_WINDOW_COUNT = 32;

const DESCRIPTION =
  'BirdNET 2.4 by the K. Lisa Yang Center for Conservation Bioacoustics at the Cornell Lab of Ornithology ' +
  'and Chemnitz University of Technology, CC BY-NC-SA 4.0. Modified for Songbough: spectrograms computed ' +
  'by convolutions, static shapes, int8 and float16 weights.';

/** The passes that keep float32 precision, in the order in which they apply. */
const FLOAT_PASSES = [
  foldSpectrograms,
  removeDynamicReshapes,
  simplifyNormalization,
  foldBandReversals,
  convertToPolyphase,
  factorFilterBanks,
  foldSymmetricFilters,
  mergeTransposes,
  approximatePowers,
  foldStridesIntoChannels,
  rotateProjectionInputs,
  // Unfolded patches look like a projection's input, but rotating them adds error, so they come later.
  unfoldConvolutions,
] as const;

export function applyFloatPasses(stockGraph: GraphNode): GraphNode {
  return FLOAT_PASSES.reduce((graph, applyPass) => applyPass(graph), stockGraph);
}

/** Converts the makers' BirdNET 2.4 FP32 file into a smaller, faster one with the same input and output. */
export async function rewriteModel(stockModel: Uint8Array): Promise<Uint8Array> {
  const floatGraph = applyFloatPasses(readModel(stockModel));
  const calibrationWindows = Array.from({ length: CALIBRATION_WINDOW_COUNT }, (_, windowIndex) =>
    generateCalibrationWindow(WINDOW_SAMPLE_COUNT, windowIndex),
  );
  const quantizedGraph = storeAsFloat16(await quantizeToInt8(floatGraph, calibrationWindows));
  return writeModel(quantizedGraph, DESCRIPTION);
}
