import assert from 'node:assert';
import { setImmediate as untilIdle } from 'node:timers/promises';
import { derivedId } from '@mileage/core/id';
import { PUSH_PAGE } from '@mileage/core/sync/pages';
import { delay, noop } from 'es-toolkit';
import { createApi } from '../../apps/mobile/src/api/client';
import { openStore } from '../../apps/mobile/src/db/open-store';
import type { Store } from '../../apps/mobile/src/db/store';
import { createSync, type Sync } from '../../apps/mobile/src/features/sync/create-sync';
import { libsqlDriver } from '../../dev/node/libsql-driver';
import { NOON } from './calendar';
import { MODELLED_TABLES, toCopy } from './copy';
import type { Copy } from './model/model';
import type { World } from './world';

/** A request that the phone waits on. It goes nowhere until a step carries it. */
export interface Call {
  path: string;
  request: RequestInit;
  /** The server's answer, while it is on its way back. */
  reply?: { ok: boolean; headers: Headers; json: () => Promise<unknown> };
  settle: (reply: unknown) => void;
}

const isFromFault = (error) =>
  error?.name === 'Unreachable' || ['signed-out', 'server-error'].includes(error?.code);

/** The app's real store and sync, with its disk, clock and network in the simulation's hands. */
export class Phone {
  store: Store;
  sync: Sync;
  session;
  clock = NOON;
  calls: Call[] = [];
  isSyncing = false;
  /** The app dies when it has run this many more statements. */
  statementsLeft = Infinity;
  /** What its screens showed at the last `look`. */
  copy: Copy = new Map();
  /** What the running app remembers: an open form, an offer to undo. */
  memory = {};
  #disk = libsqlDriver();
  #hasChanged = false;
  #syncError: unknown;

  constructor(
    readonly name: string,
    readonly world: World,
  ) {}

  get isDead() {
    return this.statementsLeft < 0;
  }

  async signIn() {
    this.session = await this.world.cluster.addSession(this.world.userId);
  }

  async launch() {
    const mortal = (method) => (sql, params) =>
      --this.statementsLeft < 0 ? Promise.reject(new Error('Killed')) : method(sql, params);
    const driver = { ...this.#disk, all: mortal(this.#disk.all), run: mortal(this.#disk.run) };
    const now = () => this.clock++;
    const newId = () => derivedId(this.world.seed, this.world.random.serial());
    const api = createApi({
      serverUrl: '',
      token: () => this.session.token,
      fetch: (path, { method, headers, body }) =>
        new Promise((settle) =>
          this.calls.push({ path, request: { method, headers, body }, settle }),
        ),
    });
    this.store = await openStore({ driver, now, newId });
    this.store.subscribe((topics) => {
      this.#hasChanged ||= MODELLED_TABLES.some((table) => topics.has(table));
    });
    // Half of the seeds push in small pages, as large books do.
    const pushPage = this.world.seed % 4 < 2 ? PUSH_PAGE : { ...PUSH_PAGE, rows: 2 };
    this.sync = createSync({ store: this.store, api, now, pushPage });
  }

  async #relaunch() {
    this.world.tell('phone killed', this.name);
    // As SQLite does with an unfinished transaction when the file is next opened.
    await this.#disk.run('rollback').catch(noop);
    this.statementsLeft = Infinity;
    this.memory = {};
    this.calls = [];
    this.isSyncing = false;
    this.#syncError = null;
    this.#hasChanged = true;
    await this.launch();
  }

  async beginSync() {
    if (this.isSyncing) return;
    const { model } = this.world;
    const markCaughtUp = model.beginSync(this.name);
    this.isSyncing = true;
    void this.sync.now().then((gotThrough) => {
      const { unsynced, error } = this.sync.state.getState();
      if (gotThrough) markCaughtUp();
      if (gotThrough && unsynced === 0) model.markSaved(this.name);
      if (!isFromFault(error)) this.#syncError = error;
      this.isSyncing = false;
      this.calls = [];
    });
    await this.look();
  }

  /** Ends the oldest call with its reply or, without one, as a broken connection does. */
  async endCall(reply?: Call['reply']) {
    this.calls.shift().settle(reply ?? Promise.reject(new TypeError('No connection')));
    await this.look();
  }

  /** Lets the app run until it waits on the network, then holds what it shows against the model. */
  async look() {
    await untilIdle();
    // A push stages its next page after a timer, which fires before this later one.
    if (this.isSyncing) await delay(0).then(untilIdle);
    if (this.isDead) await this.#relaunch();
    assert.ifError(this.#syncError);
    if (this.#hasChanged) await this.#readCopy();
    this.world.model.check(this.name, this.copy);
  }

  async #readCopy() {
    const { statementsLeft } = this;
    this.statementsLeft = Infinity;
    const rows = {};
    for (const table of MODELLED_TABLES) rows[table] = await this.store.listWithDeleted(table);
    this.copy = toCopy(rows, this.world.names);
    this.statementsLeft = statementsLeft;
    this.#hasChanged = false;
  }

  /** The records that its screens can reach: not deleted, nor in a business that is. */
  live(table: string) {
    const isLive = (record) => record?.isDeleted === false;
    return [...this.copy.values()].filter(
      (record) =>
        record.table === table &&
        isLive(record) &&
        isLive(this.copy.get(record.business ?? record.name)),
    );
  }

  close() {
    return this.#disk.close();
  }
}
