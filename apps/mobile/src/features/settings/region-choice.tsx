import { HOME_REGIONS } from '@carb-diary/core/text/region';
import { regionWrites } from '@carb-diary/replica/person-changes';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { usePersons } from '@/state/diary/persons';
import { useHomeRegion } from '@/state/diary/region';
import { useWrite } from '@/state/diary/use-write';
import { Choice } from '@/ui/choice';
import { Section } from '@/ui/list';
import { settingsStrings } from './strings';

export function RegionChoice(): ReactNode {
  const t = useStrings(settingsStrings);
  const persons = usePersons();
  const region = useHomeRegion();
  const write = useWrite();
  if (persons.length === 0) return null;
  return (
    <Section title={t.region}>
      <Choice
        fill
        hideLabel
        label={t.region}
        hint={t.regionHelp}
        options={HOME_REGIONS.map((value) => ({ value, label: t.regions[value] }))}
        value={region}
        onChange={(chosen) => void write(regionWrites(persons, chosen))}
      />
    </Section>
  );
}
