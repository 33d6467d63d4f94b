import { sum } from '../statistics';
import type { TrainedLayers } from './trained-layers';

const BATCH_NORM_EPSILON = 1e-5;

/** A convolution. Its weights run by output channel, then row, column and input channel. */
export interface Filter {
  outputs: number;
  rows: number;
  columns: number;
  /** One for a depthwise filter, where each output reads only its own channel. */
  inputs: number;
  isDepthwise: boolean;
  weights: Float32Array;
  bias: Float32Array;
}

/** `x * scale + shift` */
export interface Affine {
  scale: number;
  shift: number;
}

/** A convolution's weights are stored by output, input, row and column. */
export function readConvolution(layers: TrainedLayers): Filter {
  const [{ shape, values }, bias] = layers.next('conv2d');
  const [outputs = 1, inputs = 1, rows = 1, columns = 1] = shape;
  const area = rows * columns;
  const weights = values.map((_, at) => {
    const [pixel, input] = [Math.floor(at / inputs), at % inputs];
    return values[(Math.floor(pixel / area) * inputs + input) * area + (pixel % area)] ?? 0;
  });
  const isDepthwise = inputs === 1;
  return { outputs, rows, columns, inputs, isDepthwise, weights, bias: bias?.values ?? new Float32Array(outputs) };
}

/** A linear layer's weights are stored by input and then output. */
export function readLinear(layers: TrainedLayers): Filter {
  const [{ shape, values }, bias] = layers.next('linear');
  const [inputs = 1, outputs = 1] = shape;
  return pointwise(transpose(values, inputs), bias?.values ?? new Float32Array(outputs));
}

/** A transposed convolution that doubles the size, as a pointwise filter whose outputs are the four new pixels. */
export function readDoubling(layers: TrainedLayers): Filter {
  const [{ shape, values }, bias] = layers.next('conv2d_transpose');
  const [inputs = 1, channels = 1] = shape;
  const weights = values.map((_, at) => {
    const [output, input] = [Math.floor(at / inputs), at % inputs];
    return values[4 * (input * channels + (output % channels)) + Math.floor(output / channels)] ?? 0;
  });
  return pointwise(
    weights,
    Float32Array.from({ length: 4 * channels }, (_, output) => bias?.values[output % channels] ?? 0),
  );
}

export function readAffine(layers: TrainedLayers, kind: string): Affine {
  const [scale, shift] = layers.next(kind);
  return { scale: scale.values[0] ?? 1, shift: shift?.values[0] ?? 0 };
}

/** Folds the batch normalisation that comes next into the filter. */
export function withBatchNorm(layers: TrainedLayers, filter: Filter): Filter {
  const [gain, offset, mean, variance] = layers.next('batch_norm');
  return withAffineAfter(filter, (output) => {
    const channel = output % gain.values.length;
    const scale = (gain.values[channel] ?? 1) / Math.sqrt((variance?.values[channel] ?? 1) + BATCH_NORM_EPSILON);
    return { scale, shift: (offset?.values[channel] ?? 0) - scale * (mean?.values[channel] ?? 0) };
  });
}

export function withAffineAfter(filter: Filter, affineOf: (output: number) => Affine): Filter {
  const affines = Array.from(filter.bias, (_, output) => affineOf(output));
  const size = filter.weights.length / filter.outputs;
  return {
    ...filter,
    weights: filter.weights.map((weight, at) => weight * (affines[Math.floor(at / size)]?.scale ?? 1)),
    bias: Float32Array.from(affines, ({ scale, shift }, output) => (filter.bias[output] ?? 0) * scale + shift),
  };
}

/** The shift would reach the padding too, so a filter that pads must be given none. */
export function withAffineBefore(filter: Filter, { scale, shift }: Affine): Filter {
  const size = filter.weights.length / filter.outputs;
  const totalOf = (output: number): number => sum([...filter.weights.subarray(output * size, (output + 1) * size)]);
  return {
    ...filter,
    weights: filter.weights.map((weight) => weight * scale),
    bias: filter.bias.map((bias, output) => bias + shift * totalOf(output)),
  };
}

/** For a picture whose input channels are all the same, and so are given once. */
export function forGreyInput(filter: Filter): Filter {
  const { weights, inputs } = filter;
  const merged = Float32Array.from({ length: weights.length / inputs }, (_, at) =>
    sum([...weights.subarray(at * inputs, (at + 1) * inputs)]),
  );
  return { ...filter, inputs: 1, weights: merged };
}

/** The same filter as several, each with an equal share of the outputs. */
export function splitOutputs({ weights, bias }: Filter, parts: number): Filter[] {
  const share = (values: Float32Array, part: number): Float32Array =>
    values.slice((part * values.length) / parts, ((part + 1) * values.length) / parts);
  return Array.from({ length: parts }, (_, part) => pointwise(share(weights, part), share(bias, part)));
}

export function transpose(matrix: Float32Array, rows: number): Float32Array {
  const columns = matrix.length / rows;
  return matrix.map((_, at) => matrix[(at % rows) * columns + Math.floor(at / rows)] ?? 0);
}

function pointwise(weights: Float32Array, bias: Float32Array): Filter {
  const outputs = bias.length;
  return { outputs, rows: 1, columns: 1, inputs: weights.length / outputs, isDepthwise: false, weights, bias };
}
