import { floatAttribute, intsAttribute, ModelGraph, outputOf, type GraphNode } from './model-graph';

const HEIGHT_AXIS = 2;

/**
 * PP-OCRv4 follows each convolution with eight element-wise steps, which the runtime does not fuse.
 * This gives a model that computes the same function with two or three, and that takes strips of any height.
 */
export function rewriteModel(file: Uint8Array): Uint8Array {
  const graph = new ModelGraph(file);
  for (const convolution of graph.ofType('Conv')) foldAffineAfter(graph, convolution);
  for (const addition of graph.ofType('Add')) shortenHardSwish(graph, addition);
  for (const product of graph.ofType('Mul')) foldAffineBefore(graph, product);
  for (const pool of graph.ofType('AveragePool')) poolAnyHeight(graph, pool);
  return graph.encode();
}

/** `conv(x) * scale + shift` is a convolution with other weights. */
function foldAffineAfter(graph: ModelGraph, convolution: GraphNode): void {
  const product = graph.next(convolution, 'Mul');
  const sum = graph.next(product, 'Add');
  const scale = graph.scalar(product)?.value;
  const shift = graph.scalar(sum)?.value;
  if (!product || !sum || scale === undefined || shift === undefined) return;

  update(graph, convolution.input[1], (weight) => weight * scale);
  update(graph, convolution.input[2], (bias) => bias * scale + shift);
  graph.bypass(product);
  graph.bypass(sum);
}

/** `x * clip(x + 3, 0, 6) / 6` is `x * hardSigmoid(x)`. */
function shortenHardSwish(graph: ModelGraph, addition: GraphNode): void {
  const three = graph.scalar(addition);
  const clip = graph.next(addition, 'Clip');
  const division = graph.next(graph.next(clip, 'Mul'), 'Div');
  if (three?.value !== 3 || !clip || !division) return;

  graph.replace(addition, []);
  graph.replace(clip, [
    {
      opType: 'HardSigmoid',
      input: addition.input.filter((name) => name !== three.name),
      output: clip.output,
      attribute: [floatAttribute('alpha', 1 / 6), floatAttribute('beta', 0.5)],
    },
  ]);
  graph.bypass(division);
}

/** `conv(x * scale + shift)`: the scale always moves into the weights, and the shift does where nothing is padded. */
function foldAffineBefore(graph: ModelGraph, product: GraphNode): void {
  const sum = graph.next(product, 'Add');
  const scale = graph.scalar(product)?.value;
  const shift = graph.scalar(sum);
  if (!sum || !scale || !shift) return;
  const readers = graph.readersOf(sum);
  if (!readers.every((reader) => reader.opType === 'Conv')) return;

  if (readers.some(isPadded)) {
    update(graph, shift.name, (value) => value / scale);
  } else {
    for (const reader of readers) addShiftToBias(graph, reader, shift.value);
    graph.bypass(sum);
  }
  for (const reader of readers) update(graph, reader.input[1], (weight) => weight * scale);
  graph.bypass(product);
}

function isPadded(convolution: GraphNode): boolean {
  const pads = convolution.attribute.find(({ name }) => name === 'pads')?.ints ?? [];
  return pads.some((pad) => Number(pad) > 0);
}

function addShiftToBias(graph: ModelGraph, convolution: GraphNode, shift: number): void {
  const weights = graph.values(convolution.input[1]) ?? new Float32Array();
  update(graph, convolution.input[2], (bias, channel, biases) => {
    const size = weights.length / biases.length;
    const total = weights.subarray(channel * size, (channel + 1) * size).reduce((sum, weight) => sum + weight, 0);
    return bias + shift * total;
  });
}

/** The recogniser's last pool assumes the three rows of a 48-pixel strip. Averaging all rows lets it read lower ones. */
function poolAnyHeight(graph: ModelGraph, pool: GraphNode): void {
  graph.freeInputAxis(HEIGHT_AXIS);
  const oneRow = `${outputOf(pool)}.row`;
  const pairs = [intsAttribute('kernel_shape', [1, 2]), intsAttribute('strides', [1, 2])];
  graph.replace(pool, [
    { opType: 'ReduceMean', input: pool.input, output: [oneRow], attribute: [intsAttribute('axes', [HEIGHT_AXIS])] },
    { opType: 'AveragePool', input: [oneRow], output: pool.output, attribute: pairs },
  ]);
}

function update(
  graph: ModelGraph,
  name: string | undefined,
  change: (value: number, index: number, values: Float32Array) => number,
): void {
  graph.setValues(name, (graph.values(name) ?? new Float32Array()).map(change));
}
