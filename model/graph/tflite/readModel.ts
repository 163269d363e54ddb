import { ByteBuffer } from 'flatbuffers';
import { type Constant, createOperation, type GraphNode, type Input, type Options } from '../graph';
import {
  FILE_IDENTIFIER,
  type Operator,
  OPERATOR_CODES,
  OPTION_TYPES,
  OPTIONS_TABLES,
  SLOTS,
  TENSOR_TYPES,
} from './schema';
import { TableReader } from './TableReader';

/** Parses an unquantized TFLite file and returns the graph of its first output. */
export function readModel(modelBytes: Uint8Array): GraphNode {
  const buffer = new ByteBuffer(modelBytes);
  if (!buffer.__has_identifier(FILE_IDENTIFIER)) {
    throw new Error(`modelBytes is not a TFLite file: the identifier ${FILE_IDENTIFIER} is missing`);
  }
  const model = new TableReader(buffer, 0);
  const operators = model.readTables(SLOTS.model.operatorCodes).map(readOperator);
  const buffers = model.readTables(SLOTS.model.buffers);
  const [subgraph] = model.readTables(SLOTS.model.subgraphs);

  const nodes: GraphNode[] = subgraph
    .readTables(SLOTS.subgraph.tensors)
    .map((tensor) => readTensor(tensor, buffers));

  for (const table of subgraph.readTables(SLOTS.subgraph.operators)) {
    const operator = operators[table.readScalar(SLOTS.operator.opcodeIndex, 'int32')];
    // An omitted bias has the index -1.
    const inputIndices = table.readIntegers(SLOTS.operator.inputs).filter((index) => index >= 0);
    const inputs = inputIndices.map((index) => nodes[index]);
    // Only SPLIT_V has several outputs. It computes shapes, so no rewritten graph needs to tell them apart.
    for (const outputIndex of table.readIntegers(SLOTS.operator.outputs)) {
      nodes[outputIndex] = createOperation(operator, inputs, readOptions(table, operator));
    }
  }
  return nodes[subgraph.readIntegers(SLOTS.subgraph.outputs)[0]];
}

function readOperator(operatorCode: TableReader): Operator {
  const code = operatorCode.readScalar(SLOTS.operatorCode.builtinCode, 'int32');
  const operator = (Object.keys(OPERATOR_CODES) as Operator[]).find((name) => OPERATOR_CODES[name] === code);
  if (!operator) throw new Error(`Unsupported builtin operator code ${code}`);
  return operator;
}

function readTensor(tensor: TableReader, buffers: readonly TableReader[]): Input | Constant {
  const shape = tensor.readIntegers(SLOTS.tensor.shape);
  const data = buffers[tensor.readScalar(SLOTS.tensor.buffer, 'int32')].readBytes(SLOTS.buffer.data);
  if (data.byteLength === 0) return { kind: 'input', shape };

  const type = tensor.readScalar(SLOTS.tensor.type, 'int8');
  if (type === TENSOR_TYPES.float32) return { kind: 'constant', shape, values: new Float32Array(data) };
  if (type === TENSOR_TYPES.int32) return { kind: 'constant', shape, values: new Int32Array(data) };
  throw new Error(`Unsupported constant tensor type ${type}`);
}

function readOptions(operation: TableReader, operator: Operator): Options {
  const table = operation.readTable(SLOTS.operator.options);
  const fields = OPTIONS_TABLES[operator]?.fields;
  if (!table || !fields) return {};
  return Object.fromEntries(fields.map((name, slot) => [name, table.readScalar(slot, OPTION_TYPES[name])]));
}
