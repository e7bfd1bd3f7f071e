import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { usePreferences } from '@/platform/preferences';
import { expectShown, open, startOnDevice, tap, type } from './steps';

test('takes a sum with the field’s own keys, and a cooked weight in a remembered dish', async () => {
  await startOnDevice();
  await tap('Add food');
  await type('Search foods', 'banana');
  await tap('Banana');
  await type('Amount', '412');
  await tap('Keys for sums');
  await tap('Minus');
  expect(screen.getByLabelText('Amount').props.value).toBe('412−');
  // The next digit must follow the sign, and not replace a selected number.
  expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(4, 4);
  await type('Amount', '412−280');
  await tap('Add');
  await expectShown('item', '132 g');

  await open('/recipe/new');
  await tap('Weigh it in its dish');
  await type('Weight with the food in it', '2590');
  await type('Weight when empty', '1240');
  await type('Name of the dish', 'Blue pot');
  await tap(/^Use 1350/);
  expect((await screen.findByLabelText('Cooked weight')).props.value).toBe('1350');
  expect(usePreferences.getState().dishes).toEqual([{ name: 'Blue pot', grams: 1240 }]);
  await tap('Weigh it in its dish');
  await tap('Forget Blue pot');
  expect(usePreferences.getState().dishes).toEqual([]);
});
