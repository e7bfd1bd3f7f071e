import type { Person } from '@carb-diary/core/records/person';
import type { Destination } from '@carb-diary/transfer/import/destinations';
import type { DiaryFile, ReadOptions } from '@carb-diary/transfer/import/diary-file';
import type { ImportPlan } from '@carb-diary/transfer/import/plan';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useLanguage } from '@/i18n/language';
import { useReplica } from '@/state/diary/diary-provider';
import { useProgress } from './use-job';

export interface OpenedFile {
  name: string;
  file: DiaryFile;
  destinations: Destination[];
}

export interface ImportAnswers extends Pick<ReadOptions, 'dateOrder' | 'carbUnit'> {
  /** By owner's key. */
  persons: ReadonlyMap<string, Person>;
  sourceIncludesFibre: boolean;
}

export function suggestedAnswers({ destinations }: OpenedFile): ImportAnswers {
  const known = destinations.flatMap(({ owner, suggested }) =>
    suggested ? [[owner.key, suggested] as const] : [],
  );
  return { persons: new Map(known), sourceIncludesFibre: true };
}

/** What the import would do. It waits until every question is answered, and starts over when an answer changes. */
export function useImportPlan(
  { file }: OpenedFile,
  answers: ImportAnswers,
): [UseQueryResult<ImportPlan>, share: number] {
  const replica = useReplica();
  const language = useLanguage();
  const [share, setShare] = useProgress();
  const personIds = file.owners.map(({ key }) => answers.persons.get(key)?.id);
  const query = useQuery({
    queryKey: [
      'import-plan',
      useId(),
      personIds,
      answers.dateOrder,
      answers.carbUnit,
      answers.sourceIncludesFibre,
    ],
    enabled:
      personIds.every(Boolean) &&
      (file.dateQuestion === null || answers.dateOrder !== undefined) &&
      (file.unitQuestion === null || answers.carbUnit !== undefined),
    gcTime: 0,
    structuralSharing: false,
    async queryFn({ signal }) {
      setShare(0);
      const { planImport } = await import('@/parts/export/transfer-code');
      return planImport(file, { ...answers, language, now: new Date() }, replica, (done) => {
        if (signal.aborted) throw new Error('The answers have changed');
        setShare(done);
      });
    },
  });
  return [query, share];
}
