import type { DiaryRecord } from '@carb-diary/core/records/record';
import { cutToDepth, fitsDepth } from '@carb-diary/core/records/record-size';

/** Older apps imported unknown fields of any depth. Cut short, such a record can be edited and sent again. */
export function parseBody<R extends DiaryRecord>(body: string): R {
  const record: unknown = JSON.parse(body);
  return (fitsDepth(record) ? record : cutToDepth(record)) as R;
}

/** A damaged row is left out, so that it costs only itself. */
export function parseBodies<R extends DiaryRecord>(rows: readonly { body: string }[]): R[] {
  return rows.flatMap(({ body }) => {
    try {
      return [parseBody<R>(body)];
    } catch {
      return [];
    }
  });
}
