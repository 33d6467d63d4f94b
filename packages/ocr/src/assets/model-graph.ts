import onnxProto, { type onnx as Onnx } from 'onnx-proto';

const { onnx } = onnxProto;

export interface GraphNode extends Onnx.INodeProto {
  input: string[];
  output: string[];
  attribute: Onnx.IAttributeProto[];
}

/** An ONNX model opened for editing. Every node of interest has one output. */
export class ModelGraph {
  private readonly model: Onnx.ModelProto;
  private readonly constants = new Map<string, Onnx.ITensorProto>();
  private nodes: GraphNode[];

  constructor(file: Uint8Array) {
    this.model = onnx.ModelProto.decode(file);
    this.nodes = (this.model.graph?.node ?? []) as GraphNode[];
    for (const node of this.ofType('Constant')) {
      const tensor = node.attribute[0]?.t;
      if (tensor) this.constants.set(outputOf(node), tensor);
    }
  }

  ofType(type: string): GraphNode[] {
    return this.nodes.filter((node) => node.opType === type);
  }

  readersOf(node: GraphNode): GraphNode[] {
    return this.nodes.filter((reader) => reader.input.includes(outputOf(node)));
  }

  /** The node that alone reads this one's output, if it is of the given type. */
  next(node: GraphNode | undefined, type: string): GraphNode | undefined {
    const readers = node ? this.readersOf(node) : [];
    return readers.length === 1 && readers[0]?.opType === type ? readers[0] : undefined;
  }

  /** A copy of a constant's values, or undefined when the name is not a float constant. */
  values(name: string | undefined): Float32Array | undefined {
    const tensor = this.constants.get(name ?? '');
    if (tensor?.dataType !== onnx.TensorProto.DataType.FLOAT) return undefined;
    if (tensor.rawData?.length) return new Float32Array(Uint8Array.from(tensor.rawData).buffer);
    return Float32Array.from(tensor.floatData ?? []);
  }

  setValues(name: string | undefined, values: Float32Array): void {
    const tensor = this.constants.get(name ?? '');
    if (!tensor) throw new Error(`The model has no constant named ${name}`);
    tensor.floatData = [];
    tensor.rawData = new Uint8Array(values.buffer);
  }

  /** The node's single-number constant input, if it has one. */
  scalar(node: GraphNode | undefined): { name: string; value: number } | undefined {
    for (const name of node?.input ?? []) {
      const values = this.values(name);
      if (values?.length === 1) return { name, value: values[0] ?? 0 };
    }
    return undefined;
  }

  /** Removes a node, so that its readers get its variable input instead. */
  bypass(node: GraphNode): void {
    const source = node.input.find((name) => !this.constants.has(name)) ?? '';
    for (const reader of this.readersOf(node)) {
      reader.input = reader.input.map((name) => (name === outputOf(node) ? source : name));
    }
    this.replace(node, []);
  }

  replace(node: GraphNode, replacements: GraphNode[]): void {
    this.nodes = this.nodes.flatMap((other) => (other === node ? replacements : [other]));
  }

  /** Lets the input have any size along one axis. */
  freeInputAxis(axis: number): void {
    this.model.graph?.input?.[0]?.type?.tensorType?.shape?.dim?.splice(axis, 1, { dimParam: `axis${axis}` });
  }

  encode(): Uint8Array {
    const node = this.nodes.filter((each) => each.opType !== 'Constant' || this.readersOf(each).length > 0);
    return onnx.ModelProto.encode({ ...this.model, graph: { ...this.model.graph, node, valueInfo: [] } }).finish();
  }
}

export function outputOf(node: GraphNode): string {
  return node.output[0] ?? '';
}

export function floatAttribute(name: string, f: number): Onnx.IAttributeProto {
  return { name, f, type: onnx.AttributeProto.AttributeType.FLOAT };
}

export function intsAttribute(name: string, ints: number[]): Onnx.IAttributeProto {
  return { name, ints, type: onnx.AttributeProto.AttributeType.INTS };
}
