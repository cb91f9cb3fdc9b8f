import { readFile } from 'node:fs/promises';
import proto from 'onnx-proto';
import { expect, test } from 'vitest';
import { findModelFiles } from './model-files';
import { READER_ENV } from './ocr-reader';
import { streamline } from './streamline';

Object.assign(process.env, READER_ENV);
const { InferenceSession, Tensor } = await import('onnxruntime-node');

const steps = (model) =>
  proto.onnx.ModelProto.decode(model).graph.node.filter(({ opType }) => opType !== 'Constant')
    .length;

test.each([
  ['detectionPath', 64],
  ['recognitionPath', 48],
])('the network at %s gives the same answers in fewer steps', async (name, height) => {
  const [width, row] = [128, (at) => Math.floor(at / width) % height];
  const strokes = Float32Array.from({ length: 3 * height * width }, (_, at) =>
    row(at) > 16 && row(at) < 32 ? Math.sin(at % width) : 1,
  );
  async function answerOf(model) {
    const session = await InferenceSession.create(model, {
      intraOpNumThreads: 1,
      logSeverityLevel: 3,
    });
    return Object.values(await session.run({ x: new Tensor(strokes, [1, 3, height, width]) }))[0]
      .data;
  }
  const original = await readFile(findModelFiles()[name]);
  const shorter = streamline(original);
  const [before, after] = [await answerOf(original), await answerOf(shorter)];

  expect(steps(shorter)).toBeLessThan(0.75 * steps(original));
  expect(before.every((chance, at) => Math.abs(chance - after[at]) <= 1e-5 + chance / 100)).toBe(
    true,
  );
});
