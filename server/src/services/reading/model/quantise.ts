import { type Graph, intsAttribute, type Node, type Tensor } from './graph';

// Nearly all of the recogniser's time goes to its 28 activated convolutions, which run much faster on bytes.

/** Where each layer's values are cut off: on lines of generated letters, fewer than 1 in 10,000 were larger. */
// prettier-ignore
const PEAKS = [
  10.6, 13, 15.5, 10.5, 22, 9, 9.5, 3.3, 6.5, 5, 7, 3, 3.5, 3.3, 6, 3.7, 7, 4, 6, 4.6, 12, 3.6, 15, 5.5, 8, 5, 10, 19,
];
/** The range of the input of each layer that follows a step done in floating point. */
const ENTRIES: Record<number, [number, number]> = { 0: [-11, 11], 21: [-1, 4], 23: [-1, 5] };
/** Hard swish is zero below -3, and never less than -0.375. */
const SWISH = { knee: 3, least: -0.375 };

/** A tensor of bytes with its channels last, each standing for `scale * (byte - zero)`. */
interface Bytes {
  name: string;
  scale: number;
  zero: number;
}

/** The slimmed, packaged recogniser with its main path done in whole numbers. */
export function quantise(graph: Graph): Graph {
  const steps = stepsFor(graph);
  const inBytes = new Map<string | undefined, Bytes>();
  const replaced = new Set<Node>();
  let layer = 0;
  for (const node of graph.nodes) {
    const source = inBytes.get(node.input[0]);
    const [weights, bias] = node.opType === 'Conv' ? node.input.slice(1).map((name) => graph.tensor(name)) : [];
    const [gate, product] = graph.readers(node);
    if (weights && bias && product && gate?.opType === 'HardSigmoid') {
      const input = source ?? steps.toBytes(node.input, ...(ENTRIES[layer] ?? [-1, 1]));
      const output = steps.activatedConvolution(input, node, weights, bias, PEAKS[layer++] ?? 1);
      inBytes.set(product.output[0], output);
      // For any reader that needs floats. If there is none, encoding leaves these steps out.
      steps.toFloats(output, product.output);
      replaced.add(gate).add(product);
    } else if (!replaced.has(node)) {
      // What else follows an activation is a scaling, which changes only what the bytes stand for.
      if (source && weights && bias) {
        const scale = source.scale * (weights.values[0] ?? 1);
        inBytes.set(node.output[0], { ...source, scale, zero: source.zero - (bias.values[0] ?? 0) / scale });
      }
      steps.nodes.push(node);
    }
  }
  graph.nodes = steps.nodes;
  return graph;
}

function rangeOf(least: number, most: number) {
  const scale = (most - least) / 255;
  return { scale, zero: Math.ceil(-least / scale) };
}

function stepsFor(graph: Graph) {
  const nodes: Node[] = [];
  const float = (value: number) => graph.add({ shape: [], values: Float32Array.of(value) });
  const byte = (value: number) => graph.add({ shape: [], values: Uint8Array.of(Math.round(value)) });
  const meaningOf = ({ scale, zero }: Omit<Bytes, 'name'>) => [float(scale), byte(zero)];
  const operand = (bytes: Bytes) => [bytes.name, ...meaningOf(bytes)];

  function add(opType: string, input: string[], attribute: Node['attribute'] = [], output = [`bytes_${nodes.length}`]) {
    nodes.push({ opType, domain: opType === 'Transpose' ? '' : 'com.microsoft', input, output, attribute });
    return output[0] ?? '';
  }

  return {
    nodes,
    toBytes(input: string[], least: number, most: number): Bytes {
      const range = rangeOf(least, most);
      const planes = add('QuantizeLinear', [input[0] ?? '', ...meaningOf(range)]);
      return { ...range, name: add('Transpose', [planes], [intsAttribute('perm', [0, 2, 3, 1])]) };
    },
    toFloats(bytes: Bytes, output: string[]) {
      add('Transpose', [add('DequantizeLinear', operand(bytes))], [intsAttribute('perm', [0, 3, 1, 2])], output);
    },
    activatedConvolution(input: Bytes, node: Node, weights: Tensor, bias: Tensor, peak: number): Bytes {
      // Byte 0 stands for exactly -3, so the same bytes, read from 0, are x + 3.
      const zero = Math.floor((255 * SWISH.knee) / (peak + SWISH.knee));
      const range = { scale: SWISH.knee / zero, zero };
      const [filters = '', scales = '', centre = '', offsets = ''] = wholeFilters(weights, bias, input).map((tensor) =>
        graph.add(tensor),
      );
      const name = add(
        'QLinearConv',
        [...operand(input), filters, scales, centre, ...meaningOf(range), offsets],
        [...node.attribute, { name: 'channels_last', type: 2, i: 1 }],
      );
      // Adding nothing to (x + 3) / 6 cuts it off at 1.
      const terms = [
        { name, scale: range.scale / (2 * SWISH.knee), zero: 0 },
        { name: byte(0), scale: 1, zero: 0 },
      ];
      const gate = {
        ...rangeOf(0, 1),
        name: add('QLinearAdd', [...terms.flatMap(operand), ...meaningOf(rangeOf(0, 1))]),
      };
      const result = rangeOf(SWISH.least, peak);
      return {
        ...result,
        name: add('QLinearMul', [...[{ ...range, name }, gate].flatMap(operand), ...meaningOf(result)]),
      };
    },
  };
}

/** A convolution's weights as bytes, their scale for each filter, their zero, and the bias in their units. */
function wholeFilters({ shape, values }: Tensor, bias: Tensor, input: Bytes) {
  const [filters = 0, channels] = shape;
  const size = values.length / filters;
  // Seven bits across channels: with eight, sums overflow on x86 processors without VNNI.
  const largest = channels === 1 ? 127 : 63;
  const [whole, scales, offsets] = [new Int8Array(values.length), new Float32Array(filters), new Int32Array(filters)];
  for (let filter = 0; filter < filters; filter++) {
    const row = values.subarray(filter * size, (filter + 1) * size);
    const scale = row.reduce((most, value) => Math.max(most, Math.abs(value)), 1e-4) / largest;
    const total = row.reduce((sum, value, i) => sum + (whole[filter * size + i] = Math.round(value / scale)), 0);
    scales[filter] = scale;
    // The bias also makes up for rounding the input's zero.
    offsets[filter] = Math.round(
      (bias.values[filter] ?? 0) / (scale * input.scale) + total * (Math.round(input.zero) - input.zero),
    );
  }
  return [
    { shape, values: whole },
    { shape: [filters], values: scales },
    { shape: [], values: Int8Array.of(0) },
    { shape: [filters], values: offsets },
  ];
}
