import type { Format } from '@carb-diary/core/format';
import type { Period } from '@carb-diary/transfer/diary-summary';

export function periodText({ from, to }: Period, format: Format): string {
  return [...new Set([from, to])].map((day) => format.day(day, 'medium')).join(' – ');
}
