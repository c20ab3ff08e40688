import { readFileSync } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { selectOrder } from '../../src/store/cache/orderSelectors';
import { createAppStore } from '../../src/store/createAppStore';
import { selectEntries } from '../../src/store/outbox/outboxSlice';
import { signAndFinish } from '../../src/store/outbox/queueFinish';
import { signIn } from '../../src/store/session/signIn';
import { restoreSession } from '../../src/store/session/storedSession';
import { syncNow } from '../../src/store/sync/syncNow';
import { createStorage } from '../../src/utils/deviceStorage';
import { sendHttp } from '../../src/utils/httpClient';
import { Problem } from '../../src/utils/Problem';

export const SIGNATURE = readFileSync(`${__dirname}/../fixtures/signature.png`, 'base64');

const never = () => new Promise(() => {});

export const noSignal = () => Promise.reject(new Problem('unreachable'));

/** What outlives the app: AsyncStorage's rows, and the files. */
const newDisk = () => ({ rows: new Map(), files: new Map(), isFull: false });

const storageOn = (disk, io) =>
  createStorage({
    getAllKeys: io(() => [...disk.rows.keys()]),
    getItem: io((key) => disk.rows.get(key) ?? null),
    multiGet: io((keys) => keys.map((key) => [key, disk.rows.get(key) ?? null])),
    multiRemove: io((keys) => keys.forEach((key) => disk.rows.delete(key))),
    multiSet: io((rows) => {
      if (disk.isFull) throw new Error('database or disk is full');
      rows.forEach(([key, text]) => disk.rows.set(key, text));
    }),
  });

const filesOn = (disk, io) => ({
  save: io((id, base64) => disk.files.set(id, Buffer.from(base64, 'base64'))),
  read: io((id) => disk.files.get(id)),
  remove: io((id) => disk.files.delete(id)),
});

/**
 * The app's real store on a phone of its own, without screens or timers: it syncs when an action or
 * the test tells it to. Two phones on one `disk` are two tabs of a browser.
 */
export class Phone {
  isOnline = true;

  /** Stands between the app and the server. A test replaces it to disturb requests. */
  network = sendHttp;

  /** Called before and after each use of the disk, where a test may have the app killed. */
  onDiskAccess = () => {};

  #requests = new Set();

  constructor(disk = newDisk()) {
    this.disk = disk;
  }

  /** Starts the app from cold, killing it first if it is running. */
  async start() {
    this.kill();
    const life = { isOver: false };
    life.ended = new Promise((resolve) => (life.end = resolve));
    this.life = life;
    // A killed app does nothing more: whatever it was waiting for never answers.
    const whileAlive =
      (work) =>
      (...args) =>
        life.isOver ? never() : work(...args).finally(() => life.isOver && never());
    const io = (work) =>
      whileAlive(async (...args) => {
        this.onDiskAccess();
        const result = life.isOver || work(...args);
        this.onDiskAccess();
        return result;
      });
    this.store = createAppStore({
      http: whileAlive((request, session) => this.#send(request, session)),
      storage: storageOn(this.disk, io),
      signatures: filesOn(this.disk, io),
    });
    await this.do(restoreSession());
    return this;
  }

  kill() {
    if (!this.life) return;
    this.life.isOver = true;
    this.life.end();
  }

  #send(request, session) {
    const answer = this.isOnline ? this.network(request, session) : noSignal();
    const settled = answer.catch(() => {}).then(() => this.#requests.delete(settled));
    this.#requests.add(settled);
    return answer;
  }

  /** Dispatches an action, and gives its result, or nothing if the app is killed first. */
  do(action) {
    return Promise.race([this.store.dispatch(action), this.life.ended]);
  }

  /** Settles once the app has finished all that it does in the background. */
  async idle() {
    do {
      await Promise.all(this.#requests);
      await nextTurn();
    } while (this.#requests.size);
  }

  async sync() {
    await this.do(syncNow());
    await this.idle();
  }

  async signIn({ url, email, password }) {
    await this.do(signIn({ server: url, email, password }));
    await this.idle();
    return this;
  }

  async goOffline() {
    await this.idle();
    this.isOnline = false;
    await this.sync();
  }

  async goOnline() {
    await this.idle();
    this.isOnline = true;
    await this.sync();
  }

  sign(orderId, signerName = 'Sample Signer') {
    const { digest } = this.order(orderId);
    return this.do(signAndFinish(orderId, { pngBase64: SIGNATURE, signerName, digest }));
  }

  get state() {
    return this.store.getState();
  }

  get outbox() {
    return selectEntries(this.state);
  }

  order(id) {
    return selectOrder(this.state, id);
  }
}

/** A phone on which the person has signed in, and which has synced. */
export const phoneOf = async (person) => (await new Phone().start()).signIn(person);
