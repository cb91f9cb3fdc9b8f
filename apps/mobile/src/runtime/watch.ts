import type { Reader, Store, Topic } from '../db/store';

type Outcome<Data> = { data: Data; error?: undefined } | { data?: undefined; error: unknown };

/** A reader that adds the topic of each read to `topics`. */
function recording(reader: Reader, topics: Set<Topic>): Reader {
  const noting = <Result>(read: readonly Topic[], result: Result) => {
    for (const topic of read) topics.add(topic);
    return result;
  };
  return {
    find: (table, id) => noting([table], reader.find(table, id)),
    list: (table, ...clauses) => noting([table], reader.list(table, ...clauses)),
    listWithDeleted: (table, ...clauses) =>
      noting([table], reader.listWithDeleted(table, ...clauses)),
    count: (table, ...clauses) => noting([table], reader.count(table, ...clauses)),
    sql: (tables, sql, params) => noting(tables, reader.sql(tables, sql, params)),
    local: (setting) => noting([setting.topic], reader.local(setting)),
    queued: (queue, limit) => noting([queue.topic], reader.queued(queue, limit)),
  };
}

/**
 * Runs `read` now, and again whenever something that it read changes. Runs never overlap: changes
 * during one lead to one more. Returns how to stop.
 */
export function watch<Data>(
  store: Store,
  read: (reader: Reader) => Promise<Data>,
  report: (outcome: Outcome<Data>) => void,
) {
  const topics = new Set<Topic>();
  const reader = recording(store, topics);
  let isRunning = false;
  let isOutdated = false;
  let isStopped = false;

  async function refresh() {
    isOutdated = true;
    if (isRunning) return;
    isRunning = true;
    while (isOutdated && !isStopped) {
      isOutdated = false;
      const outcome = await read(reader).then(
        (data) => ({ data }),
        (error: unknown) => ({ error }),
      );
      if (!isStopped) report(outcome);
    }
    isRunning = false;
  }

  const unsubscribe = store.subscribe((changed) => {
    if ([...changed].some((topic) => topics.has(topic))) void refresh();
  });
  void refresh();

  return () => {
    isStopped = true;
    unsubscribe();
  };
}
