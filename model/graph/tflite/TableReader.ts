import type { ByteBuffer } from 'flatbuffers';

const VTABLE_HEADER_BYTE_COUNT = 4;
const VTABLE_ENTRY_BYTE_COUNT = 2;
const INT32_BYTE_COUNT = 4;

/** Reads the fields of one FlatBuffers table by slot. An absent scalar is 0 and an absent vector is empty. */
export class TableReader {
  private readonly position: number;

  /** `pointerPosition` is the position of the offset that points to the table. */
  constructor(
    private readonly buffer: ByteBuffer,
    pointerPosition: number,
  ) {
    this.position = buffer.__indirect(pointerPosition);
  }

  readScalar(slot: number, type: 'int8' | 'int32'): number {
    const position = this.findField(slot);
    if (position === undefined) return 0;
    return type === 'int8' ? this.buffer.readInt8(position) : this.buffer.readInt32(position);
  }

  readTable(slot: number): TableReader | undefined {
    const position = this.findField(slot);
    return position === undefined ? undefined : new TableReader(this.buffer, position);
  }

  readTables(slot: number): TableReader[] {
    return this.findElements(slot).map((position) => new TableReader(this.buffer, position));
  }

  readIntegers(slot: number): number[] {
    return this.findElements(slot).map((position) => this.buffer.readInt32(position));
  }

  /** Returns a copy, which is aligned for any typed array. */
  readBytes(slot: number): ArrayBuffer {
    const { start, length } = this.findVector(slot);
    return new Uint8Array(this.buffer.bytes().subarray(start, start + length)).buffer;
  }

  private findField(slot: number): number | undefined {
    const offset = this.buffer.__offset(
      this.position,
      VTABLE_HEADER_BYTE_COUNT + VTABLE_ENTRY_BYTE_COUNT * slot,
    );
    return offset === 0 ? undefined : this.position + offset;
  }

  private findVector(slot: number): { start: number; length: number } {
    const position = this.findField(slot);
    if (position === undefined) return { start: 0, length: 0 };
    return { start: this.buffer.__vector(position), length: this.buffer.__vector_len(position) };
  }

  private findElements(slot: number): number[] {
    const { start, length } = this.findVector(slot);
    return Array.from({ length }, (_, index) => start + INT32_BYTE_COUNT * index);
  }
}
