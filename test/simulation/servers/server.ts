import { type ChildProcess, fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import type { Moment } from './pauses';
import type { Command } from './server-process';

/** A real server in a process of its own. */
export class Server {
  url = '';
  /** What it logged last, to explain a failure that nobody asked for. */
  lastLog = '';
  #process: ChildProcess;
  #messages = new EventEmitter().on('log', (line) => (this.lastLog = line));
  #calls = 0;

  constructor(
    readonly name: string,
    readonly file: string,
    readonly databaseUrl: string,
  ) {}

  async start() {
    this.#process = fork(this.file, {
      execArgv: [],
      env: { ...process.env, DATABASE_URL: this.databaseUrl },
    });
    this.#process.on('message', ([topic, body]) => this.#messages.emit(topic, body));
    this.#process.on('exit', () => {
      const isAwaited = this.#messages.listenerCount('error') > 0;
      if (isAwaited) this.#messages.emit('error', new Error(`${this.name} has exited`));
    });
    [this.url] = await once(this.#messages, 'listening');
  }

  async kill() {
    if (this.#process.kill('SIGKILL')) await once(this.#process, 'exit');
  }

  async ask(command: Command, ...args: unknown[]) {
    const id = `answer ${++this.#calls}`;
    this.#process.send({ id, command, args });
    const [{ result, error }] = await once(this.#messages, id);
    if (error) throw new Error(error);
    return result;
  }

  /** Starts `work`, and tells whether the server is now held at `moment` or has finished first. */
  async runUntil(moment: Moment, work: () => Promise<unknown>) {
    await this.ask('pauseAfter', moment);
    const paused = new Promise((resolve) => this.#messages.once('paused', () => resolve(true)));
    const done = work();
    const isHeld = await Promise.race([paused, done.then(() => false)]);
    if (!isHeld) {
      this.#messages.removeAllListeners('paused');
      await this.ask('pauseAfter', null);
    }
    return { isHeld, done };
  }
}
