// WatermelonDB ships its SQL encoders without type declarations. These follow its Flow source at 0.28.0.
declare module '@nozbe/watermelondb/adapters/sqlite/encodeQuery' {
  import type { SerializedQuery } from '@nozbe/watermelondb/Query';

  export default function encodeQuery(
    query: SerializedQuery,
    isCount?: boolean,
  ): [sql: string, parameters: (string | number | null)[]];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeBatch' {
  import type { AppSchema } from '@nozbe/watermelondb';
  import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';

  export default function encodeBatch(
    operations: BatchOperation[],
    schema: AppSchema,
  ): [
    cacheFlag: -1 | 0 | 1,
    table: string | null,
    sql: string,
    parameterRows: (string | number | null)[][],
  ][];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeSchema' {
  import type { AppSchema } from '@nozbe/watermelondb';
  import type { MigrationStep } from '@nozbe/watermelondb/Schema/migrations';

  export function encodeSchema(schema: AppSchema): string;
  export function encodeMigrationSteps(steps: MigrationStep[]): string;
}
