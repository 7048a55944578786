import ort from 'onnxruntime-node';
import type { Weights } from './weights';

/** An image as a model takes it: from -1 for ink to 1 for paper. */
export interface Input {
  values: Float32Array;
  width: number;
  height: number;
}

export type Model = (input: Input) => Promise<Float32Array>;

export interface Models {
  detect: Model;
  recognise: Model;
  characters: string[];
}

async function open(bytes: Uint8Array): Promise<Model> {
  // Lines are independent, so one thread for each worker beats threads inside one line.
  const session = await ort.InferenceSession.create(bytes, {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    enableMemPattern: false,
    logSeverityLevel: 3,
  });
  const [input = '', output = ''] = [session.inputNames[0], session.outputNames[0]];
  return async ({ values, width, height }) =>
    (await session.run({ [input]: new ort.Tensor(values, [1, 1, height, width]) }))[output]?.data as Float32Array;
}

export async function openModels({ detector, recogniser, characters }: Weights): Promise<Models> {
  return { detect: await open(detector), recognise: await open(recogniser), characters };
}
