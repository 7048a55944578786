import { Graph, intsAttribute, type Node, type Tensor } from './graph';

// PP-OCRv4 as exported spends a third of its time on steps that can be merged into its convolutions.
// Each rewrite leaves the model's answers the same, and is skipped where the graph does not have its shape.

/** The model for one grey channel, with fewer steps. */
export function slim(bytes: Uint8Array): Graph {
  const graph = new Graph(bytes);
  takeGrey(graph);
  for (const convolution of graph.nodes.filter(({ opType }) => opType === 'Conv')) {
    mergeScalingAfter(graph, convolution);
    const activation = shortenHardSwish(graph, convolution);
    if (activation) mergeScalingInto(graph, activation, graph.tensor(convolution.input[1])?.shape[0] ?? 0);
  }
  return graph;
}

/** The slimmed recogniser, for lines of any height and with only the given classes. */
export function slimRecogniser(bytes: Uint8Array, classes: number[]): Graph {
  const graph = slim(bytes);
  takeAnyHeight(graph);
  keepClasses(graph, classes);
  return graph;
}

const mapped = ({ shape, values }: Tensor, change: (value: number, i: number) => number) => ({
  shape,
  values: values.map(change),
});
const sum = (values: Float32Array) => values.reduce((total, value) => total + value, 0);

/** Three equal colour channels are one channel with the three weights added. */
function takeGrey(graph: Graph) {
  const first = graph.nodes.find(({ opType }) => opType === 'Conv');
  const weights = graph.tensor(first?.input[1]);
  if (!first || !weights) throw new Error('The model does not begin with a convolution.');
  const [filters = 0, colours = 0, height = 0, width = 0] = weights.shape;
  const area = height * width;
  const values = new Float32Array(filters * area);
  weights.values.forEach((value, i) => {
    const at = Math.floor(i / (colours * area)) * area + (i % area);
    values[at] = (values[at] ?? 0) + value;
  });
  first.input[1] = graph.add({ shape: [filters, 1, height, width], values });
  graph.setSize('input', 1, 1);
}

/** A multiplication and an addition by plain numbers, straight after the node. */
function scalingAfter(graph: Graph, node: Node) {
  const nodes = graph.chain(node, 'Mul', 'Add');
  const [factor, offset, last] = [graph.operand(nodes?.[0]), graph.operand(nodes?.[1]), nodes?.[1]];
  return nodes && last && factor !== undefined && offset !== undefined ? { nodes, last, factor, offset } : undefined;
}

function mergeScalingAfter(graph: Graph, convolution: Node) {
  const scaling = scalingAfter(graph, convolution);
  const [weights, bias] = [graph.tensor(convolution.input[1]), graph.tensor(convolution.input[2])];
  if (!scaling || !weights || !bias) return;
  convolution.input[1] = graph.add(mapped(weights, (value) => value * scaling.factor));
  convolution.input[2] = graph.add(mapped(bias, (value) => value * scaling.factor + scaling.offset));
  convolution.output = scaling.last.output;
  graph.remove(scaling.nodes);
}

/** x · clip(x + 3, 0, 6) / 6 in two steps, not four. Returns its last node. */
function shortenHardSwish(graph: Graph, convolution: Node): Node | undefined {
  const plusThree = graph.readers(convolution).find((node) => node.opType === 'Add' && graph.operand(node) === 3);
  const [clip, product, division] = (plusThree && graph.chain(plusThree, 'Clip', 'Mul', 'Div')) ?? [];
  if (!plusThree || !clip || !product || !division || graph.operand(division) !== 6) return undefined;
  const number = (name: string, f: number) => ({ name, type: 1, f });
  Object.assign(clip, {
    opType: 'HardSigmoid',
    input: convolution.output,
    attribute: [number('alpha', 1 / 6), number('beta', 0.5)],
  });
  product.output = division.output;
  graph.remove([plusThree, division]);
  return product;
}

/** Moves the scaling after an activation into the next convolution. */
function mergeScalingInto(graph: Graph, activation: Node, channels: number) {
  const scaling = scalingAfter(graph, activation);
  if (!scaling) return;
  const { nodes, last, factor, offset } = scaling;
  const [next] = graph.chain(last, 'Conv') ?? [];
  const [weights, bias] = [graph.tensor(next?.input[1]), graph.tensor(next?.input[2])];
  if (next && weights && bias && weights.shape[2] === 1 && weights.shape[3] === 1) {
    const row = (i: number) => weights.values.subarray(i * channels, (i + 1) * channels);
    next.input = [
      ...activation.output,
      graph.add(mapped(weights, (value) => value * factor)),
      graph.add(mapped(bias, (value, i) => value + offset * sum(row(i)))),
    ];
    return graph.remove(nodes);
  }
  // A wider convolution pads with zeros, which the offset must not reach.
  Object.assign(last, graph.scaling(activation.output[0] ?? '', channels, factor, offset));
  graph.remove(nodes.slice(0, 1));
}

/** The recogniser averages the three rows that are left of a line. It can as well average however many there are. */
function takeAnyHeight(graph: Graph) {
  const pool = graph.nodes.find(({ opType }) => opType === 'AveragePool');
  if (!pool) throw new Error('The recogniser does not average its rows.');
  const mean = { opType: 'ReduceMean', input: pool.input, output: ['row'], attribute: [intsAttribute('axes', [2])] };
  graph.nodes.splice(graph.nodes.indexOf(pool), 0, mean);
  pool.input = mean.output;
  pool.attribute = ['kernel_shape', 'strides'].map((name) => intsAttribute(name, [1, 2]));
  graph.setSize('input', 2, 'any');
}

function keepClasses(graph: Graph, classes: number[]) {
  const product = graph.nodes.findLast(({ opType }) => opType === 'MatMul');
  const [addition] = (product && graph.chain(product, 'Add')) ?? [];
  for (const node of [product, addition]) {
    const tensor = graph.tensor(node?.input[1]);
    if (!node || !tensor) throw new Error('The recogniser does not end with a layer of classes.');
    const all = tensor.shape.at(-1) ?? 0;
    const values = new Float32Array((tensor.values.length / all) * classes.length).map(
      (_, i) => tensor.values[Math.floor(i / classes.length) * all + (classes[i % classes.length] ?? 0)] ?? 0,
    );
    node.input[1] = graph.add({ shape: [...tensor.shape.slice(0, -1), classes.length], values });
  }
  graph.setSize('output', 2, classes.length);
}
