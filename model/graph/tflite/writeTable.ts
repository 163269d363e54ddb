import type { Builder, Offset } from 'flatbuffers';

const OFFSET_BYTE_COUNT = 4;

export type Field = readonly [slot: number, type: 'int8' | 'int32' | 'offset', value: number];

/** Writes a FlatBuffers table. A field whose value is 0 is omitted. */
export function writeTable(builder: Builder, fields: readonly Field[]): Offset {
  builder.startObject(Math.max(0, ...fields.map(([slot]) => slot + 1)));
  for (const [slot, type, value] of fields) {
    if (type === 'int8') builder.addFieldInt8(slot, value, 0);
    else if (type === 'int32') builder.addFieldInt32(slot, value, 0);
    else builder.addFieldOffset(slot, value, 0);
  }
  return builder.endObject();
}

export function writeOffsetVector(builder: Builder, offsets: readonly Offset[]): Offset {
  builder.startVector(OFFSET_BYTE_COUNT, offsets.length, OFFSET_BYTE_COUNT);
  for (const offset of offsets.toReversed()) builder.addOffset(offset);
  return builder.endVector();
}

export function writeScalarVector(
  builder: Builder,
  values: Uint8Array | Int32Array | Float32Array | BigInt64Array,
  alignment = values.BYTES_PER_ELEMENT,
): Offset {
  const bytes = new Int8Array(values.buffer, values.byteOffset, values.byteLength);
  builder.startVector(values.BYTES_PER_ELEMENT, values.length, alignment);
  for (let index = bytes.length - 1; index >= 0; index--) builder.writeInt8(bytes[index]);
  return builder.endVector();
}
