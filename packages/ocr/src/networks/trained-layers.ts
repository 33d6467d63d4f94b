import onnxProto from 'onnx-proto';

export interface Weights {
  shape: number[];
  values: Float32Array;
}

/** PaddlePaddle names a trained tensor after its layer, as in `conv2d_10.w_0`. */
const TRAINED_TENSOR = /^(.+)\.[wb]_\d$/;

/** The trained numbers of an ONNX file, a layer at a time, in the order that the network uses them. */
export class TrainedLayers {
  private readonly layers: [name: string, tensors: Weights[]][];

  constructor(file: Uint8Array) {
    const nodes = onnxProto.onnx.ModelProto.decode(file).graph?.node ?? [];
    const constants = new Map(nodes.map((node) => [node.output?.[0], node.attribute?.[0]?.t]));
    const layers = new Map<string, Weights[]>();
    for (const name of nodes.flatMap((node) => node.input ?? [])) {
      const layer = TRAINED_TENSOR.exec(name)?.[1];
      const { dims, rawData } = constants.get(name) ?? {};
      if (!layer || !dims || !rawData) continue;
      const weights = { shape: dims.map(Number), values: new Float32Array(Uint8Array.from(rawData).buffer) };
      layers.set(layer, [...(layers.get(layer) ?? []), weights]);
    }
    this.layers = [...layers];
  }

  /** Throws unless the next layer is of this kind, so a network that is described wrongly fails the build. */
  next(kind: string): [Weights, ...Weights[]] {
    const [name, [first, ...others] = []] = this.layers.shift() ?? [];
    if (!first || !name?.startsWith(kind)) throw new Error(`Expected a ${kind} layer, but the model has ${name}`);
    return [first, ...others];
  }
}
