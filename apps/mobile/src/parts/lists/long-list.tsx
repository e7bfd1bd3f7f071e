import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { Group, Section } from '@/ui/list';
import { listStrings } from './strings';

const AT_FIRST = 5;
const AT_A_TIME = 100;

interface Props<Value> {
  title: string;
  values: readonly Value[];
  /** With its key. */
  row: (value: Value, index: number) => ReactNode;
  testID: string;
}

/** The start of a list that may have thousands of rows, and more on request. */
export function LongList<Value>({ title, values, row, testID }: Props<Value>): ReactNode {
  const t = useStrings(listStrings);
  const [shown, setShown] = useState(AT_FIRST);
  if (values.length === 0) return null;
  const next = Math.min(AT_A_TIME, values.length - shown);
  return (
    <Section title={title}>
      <Group testID={testID}>{values.slice(0, shown).map(row)}</Group>
      {next > 0 && (
        <Button compact kind="plain" label={t.more(next)} onPress={() => setShown(shown + next)} />
      )}
    </Section>
  );
}
