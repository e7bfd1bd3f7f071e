import { HomeClient, submit } from '@carb-diary/server/test/home-client';
import { screen, waitFor } from '@testing-library/react-native';
import * as Expo from 'expo';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { DeviceEventEmitter } from 'react-native';
import { currentSession } from '@/state/session/session';
import { settings } from './native/device';
import { secrets } from './native/secure-store';
import { databases, disk } from './native/sqlite';
import { emit, isIos, kill, launch, moveApp } from './phone';
import { addPerson, expectShown, logMeal, sheet, startOnDevice, tap, type } from './steps';

const admin = JSON.parse(process.env.TEST_ADMIN!);
const server = new HomeClient(admin.url);
const browser = jest.mocked(openAuthSessionAsync);

const newUser = () => server.createUser({ api: (request) => server.api(request, admin.token) });

/** The link that the hosted page leads to, once the password is typed. */
async function enterPassword(page: string, { email, password }) {
  return (await submit(page, { email, password })).headers.get('Location')!;
}

async function continueAs({ email }) {
  await type('Server', admin.url);
  await type('E-mail', email);
  await tap('Continue');
}

function answerHostedPage(user) {
  browser.mockImplementationOnce(async (page) => {
    const url = await enterPassword(page, user);
    // Android has no sign-in session: the link opens the app, so the router hears it too.
    if (!isIos) DeviceEventEmitter.emit('url', { url });
    return { type: 'success', url };
  });
}

async function signIn(user) {
  answerHostedPage(user);
  await continueAs(user);
}

test('signs in through the hosted page, syncs a meal logged offline, and leaves nothing at sign-out', async () => {
  const user = await newUser();
  await launch();
  await signIn(user);
  await addPerson('Léa');
  expect(browser).toHaveBeenCalledWith(expect.any(String), 'carbdiary://auth/callback', {
    preferEphemeralSession: true,
  });
  expect([...secrets.keys()]).toEqual(['session']);
  expect(secrets.get('session')!.keychainAccessible).toBe(AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);

  const link = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await emit('netInfo', { isConnected: false });
  await logMeal('45 g carbs');
  await expectShown('meal', 'Pending');
  link.mockRestore();
  await emit('netInfo', { isConnected: true });
  await waitFor(() => expect(screen.queryByTestId('meal')).not.toHaveTextContent(/Pending/));
  await moveApp('background');
  await moveApp('active');

  await tap('Settings', 'tab');
  await tap('Sign out');
  await tap('Sign out', 'button', await sheet());
  await screen.findByLabelText('E-mail');
  expect(databases.size).toBe(0);

  await signIn(user);
  await expectShown('person', '45.0');
});

test('follows a server to a new address with a meal that it has not sent', async () => {
  const user = await newUser();
  await launch();
  await signIn(user);
  await addPerson('Léa');
  // The same server, whose API now answers only under another name.
  const moved = 'https://moved.test';
  const { fetch } = globalThis;
  const names = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      String(url).startsWith(`${admin.url}/api/`)
        ? Promise.reject(new TypeError('Network request failed'))
        : fetch(String(url).replace(moved, admin.url), options),
    );
  await logMeal('45 g carbs');
  await expectShown('meal', 'Pending');

  await tap('Settings', 'tab');
  await tap(/^Server address/);
  await type('Server', 'moved.test/a/pasted/link');
  answerHostedPage(user);
  await tap('Sign in', 'button', await sheet());
  await waitFor(() => expect(currentSession()).toMatchObject({ server: { url: moved } }));
  await tap('Diary', 'tab');
  await expectShown('meal-carbs', '45.0 g');
  await waitFor(() => expect(screen.getByTestId('meal')).not.toHaveTextContent(/Pending/));
  names.mockRestore();
});

test('finishes signing in when the app was killed behind the hosted page', async () => {
  const user = await newUser();
  browser.mockResolvedValueOnce({ type: 'dismiss' });
  await launch();
  await continueAs(user);
  await waitFor(() => expect(browser).toHaveBeenCalled());
  await kill();

  await launch(await enterPassword(browser.mock.calls[0][0], user));
  expect(await screen.findByRole('button', { name: 'Add a person' })).toBeOnTheScreen();
});

test('a sign-in link that this phone did not ask for signs nobody in', async () => {
  await launch('carbdiary://auth/callback?code=old&state=old');
  expect(await screen.findByText('Sign-in failed')).toBeOnTheScreen();
  expect(secrets.size).toBe(0);
});

test('with no network, sign-in says so, and no outside host is probed', async () => {
  await launch();
  await emit('netInfo', { isConnected: false });
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(jest.requireMock('@react-native-community/netinfo').settings.reachabilityShouldRun()).toBe(false);
  await emit('netInfo', { isConnected: true });
});

test('a meal whose save is suspended with the app is stored once, and is there after a restart', async () => {
  await startOnDevice();
  await type('Type a meal', '45 g carbs');
  let resume;
  disk.held = new Promise((resolve) => (resume = resolve));
  await tap(/^Save to diary/);
  await moveApp('background');
  expect(screen.queryByTestId('saved')).toBeNull();

  disk.held = null;
  resume();
  await moveApp('active');
  await screen.findByTestId('saved');
  await kill();
  await launch();
  await screen.findByText('No food yet');
  await tap('Diary', 'tab');
  await expectShown('meal-carbs', '45.0 g');
});

test('a change of time zone restarts the app, and keeps the meal under way', async () => {
  const restart = jest.mocked(Expo.reloadAppAsync);
  await startOnDevice();
  await type('Type a meal', '45 g carbs');
  await moveApp('background');
  expect(restart).not.toHaveBeenCalled();

  settings.calendar = { ...settings.calendar, timeZone: 'Europe/Paris' };
  await moveApp('active');
  await waitFor(() => expect(restart).toHaveBeenCalledTimes(1));
  expect(databases.get('device.db')!.connections).toBe(0);
  await kill();
  await launch();
  await expectShown('meal-total', '45.0 g');
});
