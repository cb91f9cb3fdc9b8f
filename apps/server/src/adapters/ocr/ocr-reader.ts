import { extname } from 'node:path';
import { noop } from 'es-toolkit';
import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';
import type { ReceiptReader } from '../../features/receipts/receipt-reader';
import { findModelFiles } from './model-files';
import type * as OcrProcess from './ocr-process';

type Tasks = typeof OcrProcess;

/** Far longer than any receipt takes. The process is then killed, and the next receipt gets a new one. */
const DEADLINE_MS = 120_000;
const IDLE_MS = 600_000;

// It stands beside this file in the source, and beside the server's bundle in the build.
const PROCESS_FILE = new URL(`ocr-process${extname(import.meta.url)}`, import.meta.url);

/**
 * The whole environment of a reader, which needs none of the server's secrets. On Linux,
 * onnxruntime reports to its maker unless this is set before it loads.
 */
export const READER_ENV = { ORT_DISABLE_TELEMETRY: '1' };

function nullIfTooSlow(error: Error) {
  if (error.name !== 'AbortError') throw error;
  return null;
}

interface OcrOptions {
  modelFolder?: string;
  /** How many receipts are read at once. */
  processes?: number;
  nodeArguments?: string[];
}

/**
 * Opens PDFs, and reads receipts with PP-OCR, in child processes started when first needed. A file
 * that hangs or crashes a decoder then fails alone.
 */
export function createOcrReader({
  modelFolder,
  processes = 1,
  nodeArguments = [],
}: OcrOptions): ReceiptReader {
  const modelFiles = findModelFiles(modelFolder);
  const pool = new Tinypool({
    filename: PROCESS_FILE.href,
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: processes,
    idleTimeout: IDLE_MS,
    execArgv: nodeArguments,
    env: READER_ENV,
  });
  // A process that dies while idle is replaced when next needed. Unheard, it would end the server.
  pool.on('error', noop);
  // Waiting happens here and not in the pool, so that it doesn't count against the deadline.
  const inTurn = pLimit(processes);
  const run = <Name extends keyof Tasks>(name: Name, task: Parameters<Tasks[Name]>[0]) =>
    inTurn(() => pool.run(task, { name, signal: AbortSignal.timeout(DEADLINE_MS) })) as ReturnType<
      Tasks[Name]
    >;

  return {
    read: (request) => run('readReceipt', { ...request, modelFiles }),
    cleanPdf: (file) => run('cleanPdf', file).catch(nullIfTooSlow),
    close: () => pool.destroy(),
  };
}
