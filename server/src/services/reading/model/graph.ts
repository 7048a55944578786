import proto from 'onnx-proto';

const { onnx } = proto;

const TYPES = { Float32Array: 'FLOAT', Int8Array: 'INT8', Uint8Array: 'UINT8', Int32Array: 'INT32' } as const;
type Numbers = Float32Array | Int8Array | Uint8Array | Int32Array;

export const intsAttribute = (name: string, ints: number[]) => ({ name, type: 7, ints });

export interface Tensor {
  shape: number[];
  values: Float32Array;
}

export interface Node {
  opType: string;
  domain?: string;
  input: string[];
  output: string[];
  attribute: proto.onnx.IAttributeProto[];
}

/** An ONNX model, opened for editing. */
export class Graph {
  nodes: Node[];
  private readonly model;
  private readonly constants = new Map<string, proto.onnx.ITensorProto>();

  constructor(bytes: Uint8Array) {
    this.model = onnx.ModelProto.decode(bytes);
    const all = (this.model.graph?.node ?? []) as Node[];
    for (const tensor of this.model.graph?.initializer ?? []) this.constants.set(tensor.name ?? '', tensor);
    for (const { opType, output, attribute } of all) {
      if (opType === 'Constant' && attribute[0]?.t) this.constants.set(output[0] ?? '', attribute[0].t);
    }
    this.nodes = all.filter(({ opType }) => opType !== 'Constant');
  }

  tensor(name: string | undefined): Tensor | undefined {
    const { rawData, dims, dataType } = this.constants.get(name ?? '') ?? {};
    if (!rawData?.length || dataType !== onnx.TensorProto.DataType.FLOAT) return undefined;
    return { shape: (dims ?? []).map(Number), values: new Float32Array(Uint8Array.from(rawData).buffer) };
  }

  /** Stores a tensor and returns its name. */
  add({ shape, values }: { shape: number[]; values: Numbers }): string {
    const name = `slim_${this.constants.size}`;
    this.constants.set(name, {
      dims: shape,
      dataType: onnx.TensorProto.DataType[TYPES[values[Symbol.toStringTag]]],
      rawData: new Uint8Array(values.buffer),
    });
    return name;
  }

  /** A multiplication and an addition as a convolution, which keeps the runtime's fast memory layout. */
  scaling(input: string, channels: number, factor: number, offset: number): Omit<Node, 'output'> {
    const filled = (shape: number[], value: number) =>
      this.add({ shape, values: new Float32Array(channels).fill(value) });
    return {
      opType: 'Conv',
      input: [input, filled([channels, 1, 1, 1], factor), filled([channels], offset)],
      attribute: [{ name: 'group', type: 2, i: channels }, intsAttribute('kernel_shape', [1, 1])],
    };
  }

  /** The one number that the node adds, multiplies or divides by. */
  operand(node: Node | undefined): number | undefined {
    return node?.input.map((name) => this.tensor(name)).find((tensor) => tensor?.values.length === 1)?.values[0];
  }

  readers(node: Node): Node[] {
    return this.nodes.filter(({ input }) => input.includes(node.output[0] ?? ''));
  }

  /** The nodes that follow in single file, if they are of these types. */
  chain(from: Node, ...types: string[]): Node[] | undefined {
    if (!types.length) return [];
    const [next, other] = this.readers(from);
    const rest = next && !other && next.opType === types[0] ? this.chain(next, ...types.slice(1)) : undefined;
    return rest && next && [next, ...rest];
  }

  remove(nodes: Node[]) {
    this.nodes = this.nodes.filter((node) => !nodes.includes(node));
  }

  setSize(end: 'input' | 'output', axis: number, size: number | 'any') {
    const dims = this.model.graph?.[end]?.[0]?.type?.tensorType?.shape?.dim;
    if (dims) dims[axis] = size === 'any' ? {} : { dimValue: size };
  }

  /** The model's file, without the nodes and tensors that its output does not need. */
  encode(): Uint8Array {
    const used = new Set(this.model.graph?.output?.map(({ name }) => name));
    const isUsed = ({ output }: Node) => output.some((name) => used.has(name));
    for (const node of this.nodes.toReversed()) if (isUsed(node)) node.input.forEach((name) => used.add(name));
    const initializer = [...this.constants]
      .filter(([name]) => used.has(name))
      .map(([name, tensor]) => ({ ...tensor, name }));
    const graph = { ...this.model.graph, node: this.nodes.filter(isUsed), initializer, valueInfo: [] };
    // Before version 4 of the format, every stored tensor had to be an input too.
    return onnx.ModelProto.encode({
      ...this.model,
      graph,
      opsetImport: [...this.model.opsetImport, { domain: 'com.microsoft', version: 1 }],
      irVersion: Math.max(4, Number(this.model.irVersion)),
    }).finish();
  }
}
