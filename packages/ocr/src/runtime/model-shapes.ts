import { ByteBuffer } from 'flatbuffers';

const SUBGRAPHS_OF_MODEL = 2;
const TENSORS_OF_SUBGRAPH = 0;
const SHAPE_OF_TENSOR = 0;

/** LiteRT.js cannot resize a compiled model, so the sizes of its first and last tensors are written into its file. */
export function setModelShapes(file: Uint8Array, input: readonly number[], output: readonly number[]): void {
  const buffer = new ByteBuffer(file);
  const fieldOf = (table: number, slot: number): number => table + buffer.__offset(table, 4 + 2 * slot);
  const tableIn = (vector: number, index: number): number => buffer.__indirect(buffer.__vector(vector) + 4 * index);
  const tensors = fieldOf(tableIn(fieldOf(buffer.__indirect(0), SUBGRAPHS_OF_MODEL), 0), TENSORS_OF_SUBGRAPH);

  function setShape(tensor: number, shape: readonly number[]): void {
    const start = buffer.__vector(fieldOf(tableIn(tensors, tensor), SHAPE_OF_TENSOR));
    shape.forEach((size, axis) => buffer.writeInt32(start + 4 * axis, size));
  }
  setShape(0, input);
  setShape(buffer.__vector_len(tensors) - 1, output);
}
