// Steps that a user takes, in English.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { launch } from './phone';

export async function tap(name: string | RegExp, role = 'button', scope = screen) {
  const target = await scope.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(target));
}

export async function type(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const open = (href: Href) => act(async () => router.push(href));

export const sheet = async () => within(await screen.findByTestId('sheet'));

export function expectShown(testId: string, text: string | RegExp) {
  return waitFor(() => expect(screen.queryByTestId(testId)).toHaveTextContent(text, { exact: false }));
}

/** From the person picker to the new person's Meal tab. */
export async function addPerson(name: string) {
  await tap('Add a person');
  await type('Name', name);
  await tap('Save');
  await expectShown('person', name);
  await tap(new RegExp(`^(?!Edit).*${name}`));
  await screen.findByText('No food yet');
}

export async function startOnDevice() {
  await launch();
  await tap('Use on this device only');
  await addPerson('Léa');
}

/** From the Meal tab to the diary. */
export async function logMeal(line: string) {
  await type('Type a meal', line);
  await tap(/^Save to diary/);
  await screen.findByTestId('saved');
}

/** From the diary to the builder. */
export async function openMeal() {
  const [card] = within(await screen.findByTestId('meal')).getAllByRole('button');
  await act(async () => fireEvent.press(card));
  await screen.findByText('Léa’s meal');
}
