import proto, { type onnx } from 'onnx-proto';

const { ModelProto, NodeProto, AttributeProto } = proto.onnx;

type Node = onnx.NodeProto;

/** A network's steps, with the look-ups and edits that the rewrites share. */
class Graph {
  constructor(public nodes: Node[]) {}

  private tensor = (name?: string) =>
    this.nodes.find((node) => node.opType === 'Constant' && node.output[0] === name)?.attribute[0]
      ?.t;

  private usersOf = (name = '') => this.nodes.filter((node) => node.input.includes(name));

  values = (name?: string) =>
    new Float32Array(new Uint8Array(this.tensor(name)?.rawData ?? []).buffer);

  /** Changes a constant, value by value. */
  change(name: string | undefined, to: (value: number, index: number) => number) {
    const tensor = this.tensor(name);
    if (tensor) tensor.rawData = new Uint8Array(this.values(name).map(to).buffer);
  }

  /** The only step that uses this one's result, if it is of that kind. */
  after(node: Node | undefined, opType: string) {
    const [user, other] = node ? this.usersOf(node.output[0]) : [];
    return !other && user?.opType === opType ? user : undefined;
  }

  /** The single number that a step adds, or multiplies or divides by. */
  scalar = (node?: Node) => node?.input.map(this.values).find(({ length }) => length === 1)?.[0];

  /** A convolution whose weights and biases are constants that nothing else uses. */
  isEditable = (conv?: Node): conv is Node =>
    conv?.opType === 'Conv' &&
    conv.input.length === 3 &&
    conv.input
      .slice(1)
      .every((name) => this.values(name).length > 0 && this.usersOf(name).length === 1);

  drop(...steps: (Node | undefined)[]) {
    this.nodes = this.nodes.filter((node) => !steps.includes(node));
  }
}

/** The two steps of x × scale + shift. */
function affine(graph: Graph, mul?: Node) {
  const add = mul?.opType === 'Mul' ? graph.after(mul, 'Add') : undefined;
  const [scale, shift] = add ? [graph.scalar(mul), graph.scalar(add)] : [];
  return add && scale !== undefined && shift !== undefined ? { mul, add, scale, shift } : undefined;
}

function foldIntoConvBefore(graph: Graph, conv: Node) {
  const step = graph.isEditable(conv) && affine(graph, graph.after(conv, 'Mul'));
  if (!step) return;
  graph.change(conv.input[1], (weight) => weight * step.scale);
  graph.change(conv.input[2], (bias) => bias * step.scale + step.shift);
  conv.output = step.add.output;
  graph.drop(step.mul, step.add);
}

/** Only into a 1 × 1 convolution: a wider one pads with zeros, which must not be shifted. */
function foldIntoConvAfter(graph: Graph, mul: Node) {
  const step = affine(graph, mul);
  const conv = graph.after(step?.add, 'Conv');
  const kernel = conv?.attribute.find(({ name }) => name === 'kernel_shape')?.ints;
  if (!step || !graph.isEditable(conv) || !kernel?.every((side) => Number(side) === 1)) return;
  const [, weightName = '', biasName = ''] = conv.input;
  const weights = graph.values(weightName);
  const each = weights.length / graph.values(biasName).length;
  const sumFor = (at: number) =>
    weights.subarray(at * each, (at + 1) * each).reduce((a, b) => a + b);
  graph.change(biasName, (bias, at) => bias + step.shift * sumFor(at));
  graph.change(weightName, (weight) => weight * step.scale);
  conv.input = [
    ...mul.input.filter((name) => graph.values(name).length === 0),
    weightName,
    biasName,
  ];
  graph.drop(mul, step.add);
}

/** x × clip(x + 3, 0, 6) ÷ 6 is x × HardSigmoid(x). */
function shortenHardSwish(graph: Graph, add: Node) {
  const clip = add.opType === 'Add' ? graph.after(add, 'Clip') : undefined;
  const mul = graph.after(clip, 'Mul');
  const div = graph.after(mul, 'Div');
  const [x = ''] = add.input;
  if (!clip || !mul?.input.includes(x) || !div) return;
  const bounds = [
    ...clip.attribute.map(({ f }) => f),
    ...clip.input.flatMap((name) => [...graph.values(name)]),
  ];
  if (graph.scalar(add) !== 3 || graph.scalar(div) !== 6 || bounds.sort().join() !== '0,6') return;
  const slope = { name: 'alpha', type: AttributeProto.AttributeType.FLOAT, f: 1 / 6 };
  Object.assign(add, { opType: 'HardSigmoid', input: [x], attribute: [slope] });
  Object.assign(mul, { input: [x, ...add.output], output: div.output });
  graph.drop(clip, div);
}

/**
 * The same network in fewer steps. As PP-OCR is exported, each convolution is followed by eight
 * passes of plain arithmetic that onnxruntime doesn't merge, and which take nearly a third of the
 * time. Whatever doesn't match is left as it is.
 */
export function streamline(file: Uint8Array): Uint8Array {
  const model = ModelProto.decode(file);
  const graph = new Graph(model.graph?.node?.map((node) => NodeProto.create(node)) ?? []);
  for (const rewrite of [foldIntoConvBefore, shortenHardSwish, foldIntoConvAfter]) {
    for (const node of graph.nodes) rewrite(graph, node);
  }
  return ModelProto.encode({ ...model, graph: { ...model.graph, node: graph.nodes } }).finish();
}
