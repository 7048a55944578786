import type { Graph, Node, Tensor } from './graph';

// Three quarters of the recogniser's time goes to 1×1 convolutions, which are matrix products and run much faster on
// bytes. The runtime scales each line's values as it meets them, so nothing is fitted to sample letters.

/** With fewer channels, changing the memory layout there and back costs more than it saves. */
const FEWEST_CHANNELS = 128;
/** Seven bits: with eight, sums overflow on x86 processors without VNNI. */
const LARGEST_WEIGHT = 63;

/** A slimmed recogniser, with the 1×1 convolutions of its main path done in whole numbers. */
export function quantise(graph: Graph): Graph {
  for (const node of graph.nodes.filter(({ opType }) => opType === 'Conv')) {
    const weights = graph.tensor(node.input[1]);
    const [, channels = 0, height, width] = weights?.shape ?? [];
    const isActivated = graph.readers(node).some(({ opType }) => opType === 'HardSigmoid');
    if (weights && isActivated && channels >= FEWEST_CHANNELS && height === 1 && width === 1)
      graph.nodes.splice(graph.nodes.indexOf(node), 1, ...asProduct(graph, node, weights));
  }
  return graph;
}

function asProduct(graph: Graph, { input: [source = '', , bias = ''], output }: Node, weights: Tensor): Node[] {
  const [filters = 0, channels = 0] = weights.shape;
  const values = new Int8Array(channels * filters);
  const scales = new Float32Array(filters).map((_, filter) => {
    const row = weights.values.subarray(filter * channels, (filter + 1) * channels);
    const scale = row.reduce((most, value) => Math.max(most, Math.abs(value)), 1e-9) / LARGEST_WEIGHT;
    row.forEach((value, channel) => (values[channel * filters + filter] = Math.round(value / scale)));
    return scale;
  });
  const [rows, product, planes] = [`${output[0]}_rows`, `${output[0]}_product`, `${output[0]}_planes`];
  const transposed = (from: string, to: string, ints: number[]) => ({
    opType: 'Transpose',
    input: [from],
    output: [to],
    attribute: [{ name: 'perm', type: 7, ints }],
  });
  return [
    transposed(source, rows, [0, 2, 3, 1]),
    {
      opType: 'DynamicQuantizeMatMul',
      domain: 'com.microsoft',
      input: [
        rows,
        graph.add({ shape: [channels, filters], values }),
        graph.add({ shape: [filters], values: scales }),
        '',
        bias,
      ],
      output: [product],
      attribute: [],
    },
    transposed(product, planes, [0, 3, 1, 2]),
    // The runtime merges the activation that follows into a convolution, and into nothing else.
    { ...graph.scaling(planes, filters, 1, 0), output },
  ];
}
