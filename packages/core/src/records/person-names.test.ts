import { expect, it } from 'vitest';
import { LIMITS } from './limits';
import { distinctName, matchPerson } from './person-names';

const persons = [
  { id: 'a', name: 'Léa' },
  { id: 'b', name: 'Tom' },
  { id: 'c', name: 'tom ' },
];

it('matches by id, then by a name that only one person has', () => {
  expect(matchPerson({ id: 'b', name: 'Léa' }, persons).id).toBe('b');
  expect(matchPerson({ id: 'z', name: ' LEA' }, persons).id).toBe('a');
  expect([matchPerson({ name: 'Tom' }, persons), matchPerson({ name: 'Zoé' }, persons)]).toEqual([
    null,
    null,
  ]);
});

it('numbers a name that is taken, within the length allowed', () => {
  expect(distinctName('Zoé', persons)).toBe('Zoé');
  expect(distinctName('lea', [...persons, { name: 'Léa 2' }])).toBe('lea 3');
  const name = 'x'.repeat(LIMITS.personName);
  expect(distinctName(name, [{ name }])).toBe(`${name.slice(2)} 2`);
});
