import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { Notice } from '@/ui/notice';
import { importStrings } from './import-strings';
import type { ImportAnswers, OpenedFile } from './use-import-plan';

/** What the file does and does not bring of each person's way of counting. */
export function FileNotices({
  opened: { file, destinations },
  answers,
}: {
  opened: OpenedFile;
  answers: ImportAnswers;
}): ReactNode {
  const t = useStrings(importStrings);
  const { words } = useFormat();
  const convention = (fibreInCarbs: boolean): string => words.convention(fibreInCarbs).toLowerCase();
  const sentences = destinations.flatMap(({ owner, newPerson }) => {
    const person = answers.persons.get(owner.key);
    const inFile = owner.person?.fibreInCarbs ?? owner.fibreInCarbs;
    if (!person || inFile === null) return [];
    if (person.fibreInCarbs !== inFile)
      return [t.keepsConvention(person.name, convention(person.fibreInCarbs), convention(inFile))];
    return person === newPerson && !owner.person ? [t.newFromCsv(person.name, convention(inFile))] : [];
  });
  if (file.source === 'csv') sentences.push(t.csvLacks);
  return sentences.length > 0 && <Notice message={sentences.join(' ')} />;
}
