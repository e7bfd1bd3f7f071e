import type { RecordKind } from '@carb-diary/core/records/record';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useIsPending, useSyncProblems } from '@/state/sync/sync-queries';
import { Tag } from '@/ui/tag';
import { syncStrings } from './strings';

/** Marks a meal, food or person that the server does not have as it is here. Otherwise it draws nothing. */
export function SyncMark({ id, kind = 'meal' }: { id: string; kind?: RecordKind }): ReactNode {
  const t = useStrings(syncStrings);
  const pending = useIsPending(kind, id);
  const problems = useSyncProblems().data;
  const isThis = (entry: { id: string }): boolean => entry.id === id;
  if (problems?.refused.some(isThis)) return <Tag tone="danger" glyph={CloudAlert} label={t.refusedMark} />;
  if (problems?.conflicts.some(isThis)) return <Tag tone="caution" glyph={Split} label={t.conflict} />;
  return pending ? <Tag glyph={CloudUpload} label={t.pending} /> : null;
}
