import { readFile } from 'node:fs/promises';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { Gray } from './gray';
import type { ModelFiles } from './model-files';
import { streamline } from './streamline';

/** Runs a PP-OCR network on one picture. */
export type Network = (picture: Gray) => Promise<Float32Array>;

export interface Models {
  /** Gives each pixel's chance of lying in the core of a line of text. */
  detect: Network;
  /** Gives, for each step along a line, the chance of each symbol of `alphabet`. */
  recognize: Network;
  /** Begins with the blank that separates symbols, and ends with the space. */
  alphabet: string[];
}

async function loadNetwork(path: string): Promise<Network> {
  const session = await InferenceSession.create(streamline(await readFile(path)), {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    // Every picture has another size, so remembered allocation patterns would only pile up.
    enableMemPattern: false,
    logSeverityLevel: 3,
  });
  const [input = ''] = session.inputNames;
  const [output = ''] = session.outputNames;
  return async ({ pixels, width, height }) => {
    const size = width * height;
    const planes = new Float32Array(3 * size);
    for (let i = 0; i < size; i++) planes[i] = (pixels[i] ?? 0) / 127.5 - 1;
    planes.copyWithin(size, 0, size).copyWithin(2 * size, 0, size);
    const results = await session.run({ [input]: new Tensor(planes, [1, 3, height, width]) });
    return results[output]?.data as Float32Array;
  };
}

export async function loadModels({
  detectionPath,
  recognitionPath,
  dictionaryPath,
}: ModelFiles): Promise<Models> {
  const dictionary = await readFile(dictionaryPath, 'utf8');
  return {
    detect: await loadNetwork(detectionPath),
    recognize: await loadNetwork(recognitionPath),
    alphabet: ['', ...dictionary.split(/\r?\n/).filter(Boolean), ' '],
  };
}
