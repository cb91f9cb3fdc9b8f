import assert from 'node:assert';
import { isDeepStrictEqual } from 'node:util';

export type Fields = Record<string, unknown>;

/** One copy of the books: each record's fields, by the name that the simulation gave it. */
export type Copy = Map<string, Fields>;

/** Stands for a value that the product may choose, such as a suggested category. */
export const ANY = Symbol('any');

/** The author of what the server's jobs write. */
export const JOBS = 'jobs';

interface Edit {
  author: string;
  value: unknown;
  /** The edits to the same field that its author knew of. Empty for a record's first value. */
  replaces: Edit[];
}

type History = Record<string, Edit[]>;
type Knowledge = Set<Edit>;

const wasEditedByOwner = (history: History) =>
  Object.values(history).some((edits) => edits.slice(1).some(({ author }) => author !== JOBS));

/** The values that a field may have, for someone who has `known`. */
function standing(history: History, field: string, known: Knowledge) {
  // Once the owner has worked on an entry, a job may ask them and leave it as it is.
  const isSure = ({ author }: Edit) => author !== JOBS || !wasEditedByOwner(history);
  const edits = history[field];
  const replaced = edits.flatMap((edit) => (known.has(edit) && isSure(edit) ? edit.replaces : []));
  return edits.filter((edit) => !replaced.includes(edit));
}

/**
 * What the books may hold, judged only by what each author did and had seen. It knows nothing of
 * pushes, cursors or revisions. An edit beats every edit that its author knew of; of two edits made
 * in ignorance of each other, either may win.
 */
export class Model {
  #records = new Map<string, History>();
  #knowledge: Record<string, Knowledge> = {};
  #saved: Knowledge = new Set();
  #erasures: { business: string; known: Knowledge }[] = [];

  #knownTo(who: string) {
    return (this.#knowledge[who] ??= new Set());
  }

  /** A second author of the same record, as from the same file, adds nothing to it. */
  create(author: string, name: string, fields: Fields) {
    if (!this.#records.has(name)) {
      const first = ([field, value]) => [field, [{ author, value, replaces: [] }]];
      this.#records.set(name, Object.fromEntries(Object.entries(fields).map(first)));
    }
    for (const [first] of Object.values(this.#records.get(name))) this.#knownTo(author).add(first);
  }

  edit(author: string, name: string, fields: Fields) {
    const known = this.#knownTo(author);
    for (const [field, value] of Object.entries(fields)) {
      const edits = this.#records.get(name)[field];
      const replaces = edits.filter((earlier, index) => index === 0 || known.has(earlier));
      const edit = { author, value, replaces };
      edits.push(edit);
      known.add(edit);
    }
    if (fields.isErased) this.#erasures.push({ business: name, known: new Set(known) });
  }

  /** The author was told that all of their work is in the account. */
  markSaved(author: string) {
    for (const edit of this.#knownTo(author)) this.#saved.add(edit);
  }

  /** Call the result if the sync gets through: it must have brought all that is saved by now. */
  beginSync(who: string) {
    const due = [...this.#saved];
    return () => due.forEach((edit) => this.#knownTo(who).add(edit));
  }

  isErased(name: unknown) {
    return this.#erasures.some(({ business }) => business === name);
  }

  /** A record is safe from an erasure only if whoever erased knew that it had moved out. */
  mayBeErased(name: string) {
    const history = this.#records.get(name);
    return (
      'business' in history &&
      this.#erasures.some(({ business, known }) =>
        standing(history, 'business', known).some(({ value }) => value === business),
      )
    );
  }

  /** Throws unless `who` may hold this copy now. What they see in it, they know from then on. */
  check(who: string, copy: Copy) {
    const known = this.#knownTo(who);
    for (const name of copy.keys()) {
      assert(this.#records.has(name), `${who} has "${name}", which nobody made: a record doubled`);
    }
    for (const [name, history] of this.#records) {
      const fields = copy.get(name);
      if (this.mayBeErased(name) || (!fields && this.isErased(name))) continue;
      if (fields) this.#checkFields(who, name, fields);
      else assert(!known.has(Object.values(history)[0][0]), `${who} lacks "${name}"`);
    }
  }

  #checkFields(who: string, name: string, fields: Fields) {
    const known = this.#knownTo(who);
    const history = this.#records.get(name);
    for (const field of Object.keys(history)) {
      const allowed = standing(history, field, known);
      const sources = allowed.filter(
        ({ value }) => value === ANY || isDeepStrictEqual(value, fields[field]),
      );
      if (sources.length === 0) {
        const [found, ...wanted] = [fields[field], ...allowed.map(({ value }) => value)].map(
          (value) => JSON.stringify(value),
        );
        assert.fail(`On ${who}, ${field} of "${name}" is ${found}, not ${wanted.join(' or ')}`);
      }
      if (sources.length === 1)
        [sources[0], ...sources[0].replaces].forEach((edit) => known.add(edit));
    }
  }

  /** Throws unless this copy holds every edit ever made, and nothing of an erased business. */
  checkFinal(who: string, copy: Copy) {
    for (const author of Object.keys(this.#knowledge)) this.markSaved(author);
    this.beginSync(who)();
    this.check(who, copy);
    for (const [name, { business = name }] of copy) {
      assert(!this.isErased(business), `${who} still has "${name}", which was erased`);
    }
  }
}
