import { samplePerson } from '@carb-diary/samples/records';
import { expect, it } from 'vitest';
import { fromPersonForm, personFormSchema, toPersonForm } from '../forms/person-form';
import { withAllChanges, withLineage } from '../sync/person-fields';
import { Format } from '../text/format';
import { ageGroupOn } from './age-group';
import { combinedPerson, disputedSettings } from './person-settings';
import { recordProblem } from './record-schemas';

it('moves a child up with the school year', () => {
  const on = (day) => ageGroupOn(day, { birthYear: 2020 });
  expect(['2021-01-01', '2026-08-31'].map(on)).toEqual(['nursery', 'nursery']);
  expect(['2026-09-01', '2031-08-31'].map(on)).toEqual(['primary', 'primary']);
  expect(on('2031-09-01')).toBeNull();
  expect(ageGroupOn('2026-09-01', {})).toBeNull();
});

it('takes a year of birth, or none, and refuses an age or a year to come', () => {
  const form = toPersonForm(samplePerson({ birthYear: 2020 }), new Format('en'));
  expect(fromPersonForm(form).birthYear).toBe(2020);
  expect(fromPersonForm({ ...form, birthYear: ' ' }).birthYear).toBeUndefined();
  const isValid = (birthYear) => personFormSchema.isValidSync({ ...form, birthYear });
  expect(['', ' 2020 '].map(isValid)).toEqual([true, true]);
  expect(['7', '20', '1850', '2999', '2020.5', '12/2020'].filter(isValid)).toEqual([]);
  expect(recordProblem(samplePerson({ birthYear: 2020 }))).toBeNull();
  expect(recordProblem(samplePerson({ birthYear: '2020' }))).not.toBeNull();
});

it('keeps the year when two persons are merged, and asks when they differ', () => {
  const [none, a, b] = [undefined, 2019, 2020].map((birthYear) => samplePerson({ birthYear }));
  expect(combinedPerson(none, a, {}).birthYear).toBe(2019);
  expect(combinedPerson(a, none, {}).birthYear).toBe(2019);
  expect(disputedSettings(a, b)).toEqual(['birthYear']);
  expect(combinedPerson(a, b, { birthYear: 'other' }).birthYear).toBe(2020);
});

it('combines one parent’s year with the other’s change', () => {
  const version = (writer, counter, fields) => ({
    writer,
    counter,
    updatedAt: '',
    record: samplePerson(fields),
  });
  const first = version('mum', 1, {});
  const edit = (writer, fields) => withLineage(version(writer, 2, fields), [first]);
  const born = edit('mum', { birthYear: 2020 });
  expect(withAllChanges([edit('dad', { name: 'Zoé' }), born])).toMatchObject({
    name: 'Zoé',
    birthYear: 2020,
  });
  expect(withAllChanges([edit('dad', { birthYear: 2019 }), born])).toBeNull();
});
