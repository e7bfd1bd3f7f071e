import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { FormScrollView, KeepInSight } from '@/platform/keyboard';
import { moveKeyboard } from './phone';
import { expectShown, sheet, startOnDevice, tap, type } from './steps';

test('with the keyboard up, a part is settled and the proposals are accepted before saving', async () => {
  await startOnDevice();
  const line = screen.getByLabelText('Type a meal');
  // Return ends the meal, though the field has several lines.
  expect(line.props).toMatchObject({ multiline: true, submitBehavior: 'blurAndSubmit' });
  fireEvent(line, 'focus');
  await moveKeyboard(500);
  await type('Type a meal', 'some rice, zorblat');
  await expectShown('meal-dock', 'incomplete');

  await tap(/^“zorblat”/);
  await tap('I know the carbs', 'button', await sheet());
  await type('Grams of carbohydrate', '12');
  await tap('Add');
  await expectShown('meal-dock', 'approximate');
  expect(screen.queryByRole('button', { name: /^Save to diary/ })).toBeNull();
  await tap('Looks right');
  await tap(/^Save to diary/);
  await expectShown('meal', 'zorblat');
});

test('a list scrolls to the row that it keeps in sight, and leaves it once that is gone', () => {
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation((_, measured) => measured(0, 600, 300, 60));
  const list = (kept) => <FormScrollView testID="list">{kept && <KeepInSight />}</FormScrollView>;
  const layOut = (height) =>
    fireEvent(screen.getByTestId('list'), 'layout', { nativeEvent: { layout: { height } } });
  render(list(true));
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;

  layOut(200);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 460 });
  scrollTo.mockClear();
  fireEvent(screen.getByTestId('list'), 'contentSizeChange', 300, 900);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 460 });

  screen.rerender(list(false));
  scrollTo.mockClear();
  layOut(100);
  expect(scrollTo).not.toHaveBeenCalled();
});
