import type { Person } from '@carb-diary/core/records/person';
import type { Destination } from '@carb-diary/transfer/import/destinations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormat } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { usePersons } from '@/state/diary/persons';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Notice } from '@/ui/notice';
import { importStrings } from './import-strings';
import type { ImportAnswers, OpenedFile } from './use-import-plan';

interface PersonQuestionProps {
  destination: Destination;
  value: Person | undefined;
  onChange: (person: Person) => void;
}

function PersonQuestion({ destination, value, onChange }: PersonQuestionProps): ReactNode {
  const t = useStrings(importStrings);
  const { owner, newPerson, wasDeleted } = destination;
  const persons = usePersons().filter(({ id }) => id !== newPerson?.id);
  const candidates = newPerson ? [newPerson, ...persons] : persons;
  if (candidates.length === 0) {
    return (
      <Notice message={t.noPerson}>
        <Button compact label={t.addPerson} onPress={() => router.push('/persons/new')} />
      </Notice>
    );
  }
  const hint = wasDeleted && value === newPerson ? t.wasDeleted(owner.name ?? '') : undefined;
  if (value && candidates.length === 1) return hint ? <Notice message={hint} /> : null;
  return (
    <Choice
      label={t.whose(owner.name)}
      hint={hint}
      options={candidates.map((person) => ({
        value: person,
        label: person === newPerson ? t.newPerson(person.name) : person.name,
      }))}
      value={candidates.find(({ id }) => id === value?.id)}
      onChange={onChange}
    />
  );
}

interface Props {
  opened: OpenedFile;
  answers: ImportAnswers;
  onChange: (answers: ImportAnswers) => void;
}

export function ImportQuestions({ opened: { file, destinations }, answers, onChange }: Props): ReactNode {
  const t = useStrings(importStrings);
  const format = useFormat();
  const { dateQuestion, unitQuestion } = file;
  return (
    <>
      {destinations.map((destination) => {
        const { key } = destination.owner;
        return (
          <PersonQuestion
            key={key}
            destination={destination}
            value={answers.persons.get(key)}
            onChange={(person) =>
              onChange({ ...answers, persons: new Map(answers.persons).set(key, person) })
            }
          />
        );
      })}
      {dateQuestion && (
        <Choice
          label={t.dateQuestion(dateQuestion.text)}
          hint={t.dateHelp}
          options={dateQuestion.readings.map(({ order, day }) => ({
            value: order,
            label: format.day(day, 'medium'),
          }))}
          value={answers.dateOrder}
          onChange={(dateOrder) => onChange({ ...answers, dateOrder })}
        />
      )}
      {unitQuestion !== null && (
        <Choice
          label={t.unitQuestion}
          options={[
            { value: 'grams' as const, label: t.inGrams },
            { value: 'exchanges' as const, label: t.inExchanges(format.grams(unitQuestion)) },
          ]}
          value={answers.carbUnit}
          onChange={(carbUnit) => onChange({ ...answers, carbUnit })}
        />
      )}
      {file.source === 'myfitnesspal' && (
        <Choice
          label={t.fibreQuestion}
          hint={t.fibreHelp}
          options={[true, false].map((value) => ({ value, label: t.fibreAnswer(value) }))}
          value={answers.sourceIncludesFibre}
          onChange={(sourceIncludesFibre) => onChange({ ...answers, sourceIncludesFibre })}
        />
      )}
    </>
  );
}
