import type { DiaryRecord } from '@carb-diary/core/records/record';
import { cutToDepth, fitsDepth } from '@carb-diary/core/records/record-size';

/** Older apps imported unknown fields of any depth. Cut short, such a record can be edited and sent again. */
export function withinDepth<R extends DiaryRecord | null>(record: R): R {
  return fitsDepth(record) ? record : (cutToDepth(record) as R);
}

export function parseBody<R extends DiaryRecord>(body: string): R {
  return withinDepth(JSON.parse(body) as R);
}

export function parseBodies<R extends DiaryRecord>(rows: readonly { body: string }[]): R[] {
  return rows.map(({ body }) => parseBody<R>(body));
}
