import { Builder, type Offset } from 'flatbuffers';
import { type Constant, type GraphNode, listNodes, type Operation } from '../graph';
import { getShape } from '../shapes';
import {
  FILE_IDENTIFIER,
  type Operator,
  OPERATOR_CODES,
  OPTION_TYPES,
  OPTIONS_TABLES,
  SCHEMA_VERSION,
  SLOTS,
  TENSOR_TYPES,
} from './schema';
import { type Field, writeOffsetVector, writeScalarVector, writeTable } from './writeTable';

const BUFFER_ALIGNMENT = 16;
const MAX_DEPRECATED_BUILTIN_CODE = 127;

/** The operator versions that introduced float16 weights, or per-channel int8 weights with float inputs. */
const QUANTIZED_OPERATOR_VERSIONS: Partial<Record<Operator, number>> = {
  DEQUANTIZE: 3,
  FULLY_CONNECTED: 12,
};

/** Serializes the graph of `output`, whose shapes must all be static, as a TFLite file. */
export function writeModel(output: GraphNode, description = ''): Uint8Array {
  const builder = new Builder();
  const nodes = listNodes(output);
  const inputs = nodes.filter((node) => node.kind === 'input');
  const constants = nodes.filter((node) => node.kind === 'constant');
  const operations = nodes.filter((node) => node.kind === 'operation');
  const operators = [...new Set(operations.map(({ operator }) => operator))];

  function writeTensorIndices(tensors: readonly GraphNode[]): Offset {
    return writeScalarVector(builder, new Int32Array(tensors.map((tensor) => nodes.indexOf(tensor))));
  }

  // The description ends the file. It keeps XNNPACK, which reads past the end of a tensor, inside the buffer.
  const descriptionOffset = builder.createString(description);
  // Buffer 0 is the empty buffer of every tensor that is not a constant.
  const buffers = [writeTable(builder, []), ...constants.map((constant) => writeBuffer(builder, constant))];
  const tensors = nodes.map((node, index) =>
    writeTable(builder, [
      [SLOTS.tensor.shape, 'offset', writeScalarVector(builder, new Int32Array(getShape(node)))],
      [SLOTS.tensor.name, 'offset', builder.createString(`${node.kind}_${index}`)],
      ...(node.kind === 'constant' ? writeConstantFields(builder, node, constants.indexOf(node) + 1) : []),
    ]),
  );
  const operationTables = operations.map((operation) =>
    writeTable(builder, [
      [SLOTS.operator.opcodeIndex, 'int32', operators.indexOf(operation.operator)],
      [SLOTS.operator.inputs, 'offset', writeTensorIndices(operation.inputs)],
      [SLOTS.operator.outputs, 'offset', writeTensorIndices([operation])],
      ...writeOptionFields(builder, operation),
    ]),
  );
  const subgraph = writeTable(builder, [
    [SLOTS.subgraph.tensors, 'offset', writeOffsetVector(builder, tensors)],
    [SLOTS.subgraph.inputs, 'offset', writeTensorIndices(inputs)],
    [SLOTS.subgraph.outputs, 'offset', writeTensorIndices([output])],
    [SLOTS.subgraph.operators, 'offset', writeOffsetVector(builder, operationTables)],
  ]);
  const operatorCodes = operators.map((operator) => writeOperatorCode(builder, operator, operations));
  const model = writeTable(builder, [
    [SLOTS.model.version, 'int32', SCHEMA_VERSION],
    [SLOTS.model.operatorCodes, 'offset', writeOffsetVector(builder, operatorCodes)],
    [SLOTS.model.subgraphs, 'offset', writeOffsetVector(builder, [subgraph])],
    [SLOTS.model.description, 'offset', descriptionOffset],
    [SLOTS.model.buffers, 'offset', writeOffsetVector(builder, buffers)],
  ]);
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}

function writeBuffer(builder: Builder, { values }: Constant): Offset {
  const bytes = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
  const data = writeScalarVector(builder, bytes, BUFFER_ALIGNMENT);
  return writeTable(builder, [[SLOTS.buffer.data, 'offset', data]]);
}

function writeConstantFields(builder: Builder, { values, scales }: Constant, bufferIndex: number): Field[] {
  return [
    [SLOTS.tensor.type, 'int8', getTensorType(values)],
    [SLOTS.tensor.buffer, 'int32', bufferIndex],
    [SLOTS.tensor.quantization, 'offset', scales ? writeQuantization(builder, scales) : 0],
  ];
}

function getTensorType(values: Constant['values']): number {
  if (values instanceof Float32Array) return TENSOR_TYPES.float32;
  if (values instanceof Uint16Array) return TENSOR_TYPES.float16;
  return values instanceof Int32Array ? TENSOR_TYPES.int32 : TENSOR_TYPES.int8;
}

function writeQuantization(builder: Builder, scales: Float32Array): Offset {
  return writeTable(builder, [
    [SLOTS.quantization.scale, 'offset', writeScalarVector(builder, scales)],
    [SLOTS.quantization.zeroPoint, 'offset', writeScalarVector(builder, new BigInt64Array(scales.length))],
  ]);
}

function writeOptionFields(builder: Builder, { operator, options }: Operation): Field[] {
  const table = OPTIONS_TABLES[operator];
  if (!table) return [];
  const fields = table.fields.map((name, slot): Field => [slot, OPTION_TYPES[name], options[name] ?? 0]);
  return [
    [SLOTS.operator.optionsType, 'int8', table.unionType],
    [SLOTS.operator.options, 'offset', writeTable(builder, fields)],
  ];
}

function writeOperatorCode(builder: Builder, operator: Operator, operations: readonly Operation[]): Offset {
  const code = OPERATOR_CODES[operator];
  const isQuantized = operations
    .filter((operation) => operation.operator === operator)
    .some(({ inputs }) =>
      inputs.some((input) => input.kind === 'constant' && input.values.BYTES_PER_ELEMENT < 4),
    );
  const version = isQuantized ? QUANTIZED_OPERATOR_VERSIONS[operator] : 1;
  if (!version) throw new Error(`Operator ${operator} does not take quantized weights`);
  return writeTable(builder, [
    [SLOTS.operatorCode.deprecatedBuiltinCode, 'int8', Math.min(code, MAX_DEPRECATED_BUILTIN_CODE)],
    [SLOTS.operatorCode.version, 'int32', version],
    [SLOTS.operatorCode.builtinCode, 'int32', code],
  ]);
}
