import { getValues, type GraphNode, type Operation, type Options, type Shape } from './graph';
import { PADDINGS } from './tflite/schema';

const inferredShapes = new WeakMap<Operation, Shape>();

export function countElements(shape: Shape): number {
  return shape.reduce((product, size) => product * size, 1);
}

/** Returns the static shape of `node`. Throws when it depends on a shape that is computed at run time. */
export function getShape(node: GraphNode): Shape {
  if (node.kind !== 'operation') return node.shape;
  const shape = inferredShapes.get(node) ?? inferShape(node);
  inferredShapes.set(node, shape);
  return shape;
}

export function getChannelCount(node: GraphNode): number {
  return getShape(node).at(-1) ?? 1;
}

function inferShape({ operator, inputs, options }: Operation): Shape {
  const shapes = inputs.map(getShape);
  const [shape, secondShape] = shapes;

  switch (operator) {
    case 'ABS':
    case 'DEQUANTIZE':
    case 'LOGISTIC':
    case 'REVERSE_V2':
    case 'SQRT':
      return shape;
    case 'ADD':
    case 'DIV':
    case 'MUL':
    case 'POW':
    case 'SUB':
      return broadcastShapes(shape, secondShape);
    case 'CONV_2D':
      return [...slideWindow(shape, secondShape[1], secondShape[2], options), secondShape[0]];
    case 'DEPTHWISE_CONV_2D':
      return [...slideWindow(shape, secondShape[1], secondShape[2], options), secondShape[3]];
    case 'AVERAGE_POOL_2D':
    case 'MAX_POOL_2D':
      return [...slideWindow(shape, options.filterHeight ?? 0, options.filterWidth ?? 0, options), shape[3]];
    case 'FULLY_CONNECTED':
      return options.keepDimensions
        ? shape.with(-1, secondShape[0])
        : [countElements(shape) / secondShape[1], secondShape[0]];
    case 'MEAN':
    case 'REDUCE_MAX':
    case 'REDUCE_MIN': {
      const axes = getValues(inputs[1]);
      return options.keepDimensions
        ? shape.map((size, axis) => (axes.includes(axis) ? 1 : size))
        : shape.filter((_, axis) => !axes.includes(axis));
    }
    case 'CONCATENATION': {
      const { axis = 0 } = options;
      const size = shapes.reduce((sum, inputShape) => sum + inputShape[axis], 0);
      return shape.with(axis, size);
    }
    case 'EXPAND_DIMS': {
      const [axis] = getValues(inputs[1]);
      return shape.toSpliced(axis < 0 ? shape.length + 1 + axis : axis, 0, 1);
    }
    case 'PAD': {
      const paddings = getValues(inputs[1]);
      return shape.map((size, axis) => paddings[2 * axis] + size + paddings[2 * axis + 1]);
    }
    case 'RESHAPE':
      return [...getValues(inputs[1])];
    case 'SLICE':
      return [...getValues(inputs[2])];
    case 'TRANSPOSE':
      return Array.from(getValues(inputs[1]), (axis) => shape[axis]);
    default:
      throw new Error(`Cannot infer a static shape for operator ${operator}`);
  }
}

function broadcastShapes(first: Shape, second: Shape): Shape {
  const rank = Math.max(first.length, second.length);
  return Array.from({ length: rank }, (_, axis) =>
    Math.max(first.at(axis - rank) ?? 1, second.at(axis - rank) ?? 1),
  );
}

/** Returns the batch size, height and width that a convolution or pooling window produces. */
function slideWindow(shape: Shape, windowHeight: number, windowWidth: number, options: Options): Shape {
  const [batchSize, height, width] = shape;
  const { padding, strideHeight = 0, strideWidth = 0 } = options;
  const isValid = padding === PADDINGS.valid;
  return [
    batchSize,
    Math.ceil((isValid ? height - windowHeight + 1 : height) / strideHeight),
    Math.ceil((isValid ? width - windowWidth + 1 : width) / strideWidth),
  ];
}
