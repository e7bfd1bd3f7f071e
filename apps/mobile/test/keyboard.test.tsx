import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { FormScrollView } from '@/platform/keyboard';
import { moveKeyboard } from './phone';
import { sheet, startOnDevice, tap } from './steps';

const layOut = (view, height: number) => fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });

test('a screen stays above the keyboard, and so does a sheet that opens while it is up', async () => {
  await startOnDevice();
  const frame = screen.getByTestId('above-keyboard');
  // The tab bar takes the rest of the 800 points.
  layOut(frame, 720);
  await moveKeyboard(500);
  expect(frame).toHaveStyle({ paddingBottom: 220 });

  await tap(/^Date and time/);
  const sheetFrame = (await sheet()).getByTestId('above-keyboard');
  layOut(sheetFrame, 800);
  expect(sheetFrame).toHaveStyle({ paddingBottom: 300 });
  await moveKeyboard(null);
  expect(sheetFrame).toHaveStyle({ paddingBottom: 0 });
});

test('a form scrolls to its focused field only when the keyboard would hide it', () => {
  const field = { measureLayout: (_, measured) => measured(0, 600, 300, 50) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<FormScrollView testID="form" />);
  const form = screen.getByTestId('form');
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;

  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: 100 } } });
  layOut(form, 600);
  expect(scrollTo).not.toHaveBeenCalled();
  layOut(form, 300);
  expect(scrollTo).toHaveBeenCalledWith({ y: 390 });
});
