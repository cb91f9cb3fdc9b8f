// WatermelonDB ships its SQL encoder without types.
declare module '@nozbe/watermelondb/adapters/sqlite/encodeQuery' {
  import type { SerializedQuery } from '@nozbe/watermelondb/Query';

  export default function encodeQuery(
    query: SerializedQuery,
    countMode?: boolean,
  ): [sql: string, params: (string | number | boolean | null)[]];
}
