// The part of TensorFlow Lite's schema.fbs that BirdNET and its rewritten graph use.

export const FILE_IDENTIFIER = 'TFL3';
export const SCHEMA_VERSION = 3;

/** The slot of each table field. */
export const SLOTS = {
  model: { version: 0, operatorCodes: 1, subgraphs: 2, description: 3, buffers: 4 },
  operatorCode: { deprecatedBuiltinCode: 0, version: 2, builtinCode: 3 },
  subgraph: { tensors: 0, inputs: 1, outputs: 2, operators: 3 },
  tensor: { shape: 0, type: 1, buffer: 2, name: 3, quantization: 4 },
  quantization: { scale: 2, zeroPoint: 3 },
  operator: { opcodeIndex: 0, inputs: 1, outputs: 2, optionsType: 3, options: 4 },
  buffer: { data: 0 },
} as const;

export const TENSOR_TYPES = { float32: 0, float16: 1, int32: 2, int8: 9 } as const;
export const PADDINGS = { same: 0, valid: 1 } as const;
export const ACTIVATIONS = { none: 0, relu: 1 } as const;

/** The scalar type of each operator option. Every option defaults to 0. */
export const OPTION_TYPES = {
  activation: 'int8',
  asymmetricQuantizeInputs: 'int8',
  axis: 'int32',
  depthMultiplier: 'int32',
  filterHeight: 'int32',
  filterWidth: 'int32',
  keepDimensions: 'int8',
  padding: 'int8',
  strideHeight: 'int32',
  strideWidth: 'int32',
  weightsFormat: 'int8',
} as const;

export type OptionName = keyof typeof OPTION_TYPES;

export const OPERATOR_CODES = {
  ADD: 0,
  AVERAGE_POOL_2D: 1,
  CONCATENATION: 2,
  CONV_2D: 3,
  DEPTHWISE_CONV_2D: 4,
  DEQUANTIZE: 6,
  FULLY_CONNECTED: 9,
  LOGISTIC: 14,
  MAX_POOL_2D: 17,
  MUL: 18,
  RESHAPE: 22,
  PAD: 34,
  GATHER: 36,
  TRANSPOSE: 39,
  MEAN: 40,
  SUB: 41,
  DIV: 42,
  SQUEEZE: 43,
  STRIDED_SLICE: 45,
  CAST: 53,
  MAXIMUM: 55,
  SLICE: 65,
  EXPAND_DIMS: 70,
  SQRT: 75,
  SHAPE: 77,
  POW: 78,
  REDUCE_PROD: 81,
  REDUCE_MAX: 82,
  PACK: 83,
  REDUCE_MIN: 89,
  FLOOR_DIV: 90,
  RANGE: 96,
  ABS: 101,
  SPLIT_V: 102,
  REVERSE_V2: 105,
  RFFT2D: 131,
} as const;

export type Operator = keyof typeof OPERATOR_CODES;

interface OptionsTable {
  /** The table's tag in the `BuiltinOptions` union. */
  readonly unionType: number;
  /** The table's leading fields, in slot order. */
  readonly fields: readonly OptionName[];
}

const WINDOW_FIELDS = ['padding', 'strideWidth', 'strideHeight'] as const;
const POOL_OPTIONS: OptionsTable = {
  unionType: 5,
  fields: [...WINDOW_FIELDS, 'filterWidth', 'filterHeight', 'activation'],
};
const REDUCER_OPTIONS: OptionsTable = { unionType: 27, fields: ['keepDimensions'] };

export const OPTIONS_TABLES: Partial<Record<Operator, OptionsTable>> = {
  ADD: { unionType: 11, fields: ['activation'] },
  AVERAGE_POOL_2D: POOL_OPTIONS,
  CONCATENATION: { unionType: 10, fields: ['axis', 'activation'] },
  CONV_2D: { unionType: 1, fields: [...WINDOW_FIELDS, 'activation'] },
  DEPTHWISE_CONV_2D: { unionType: 2, fields: [...WINDOW_FIELDS, 'depthMultiplier', 'activation'] },
  DIV: { unionType: 29, fields: ['activation'] },
  FULLY_CONNECTED: {
    unionType: 8,
    fields: ['activation', 'weightsFormat', 'keepDimensions', 'asymmetricQuantizeInputs'],
  },
  MAX_POOL_2D: POOL_OPTIONS,
  MEAN: REDUCER_OPTIONS,
  MUL: { unionType: 21, fields: ['activation'] },
  REDUCE_MAX: REDUCER_OPTIONS,
  REDUCE_MIN: REDUCER_OPTIONS,
  SUB: { unionType: 28, fields: ['activation'] },
};
