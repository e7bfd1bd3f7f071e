import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { SvgAst } from 'react-native-svg';
import { expectShown, startOnDevice, tap, type } from './steps';

test("judges a portion with the phone's slider, and shows the food's picture", async () => {
  await startOnDevice();
  await tap('Add food');
  await type('Search foods', 'mashed potatoes');
  await tap('Mashed potatoes');
  await tap('g', 'radio');
  await type('Amount', '150');
  await tap('Judge by eye');
  const slider = await screen.findByLabelText('Size of the portion');
  await expectShown('amount-readout', '~150 g');
  await act(async () => fireEvent(slider, 'valueChange', slider.props.value + 1));
  await expectShown('amount-readout', '~160 g');
  await tap('Add');
  await expectShown('item', '~160 g');
  expect(within(screen.getByTestId('item')).UNSAFE_getByType(SvgAst).props.ast.children).not.toEqual([]);
});
