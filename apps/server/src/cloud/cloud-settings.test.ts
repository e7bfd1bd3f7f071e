import { PHONE_APP_ID } from '@carb-diary/cloud-project/appwrite';
import { expect, test } from 'vitest';
import appConfig from '../../../mobile/app.config';
import { connectToCloud } from './connect';

const ENVIRONMENT = {
  CARB_DIARY_APPWRITE_ENDPOINT: 'https://appwrite.example.test/v1',
  CARB_DIARY_APPWRITE_PROJECT: 'project',
  CARB_DIARY_APPWRITE_KEY: 'key',
  CARB_DIARY_PUBLIC_URL: 'https://Diary.example.test/',
  WORKOS_API_KEY: 'sk_test',
  WORKOS_CLIENT_ID: 'client',
};

test('the public address is reduced to its origin, which sign-in compares', () => {
  expect(connectToCloud(ENVIRONMENT).origin).toBe('https://diary.example.test');
});

test.each([
  ['CARB_DIARY_APPWRITE_ENDPOINT', undefined],
  ['CARB_DIARY_APPWRITE_ENDPOINT', 'http://appwrite.example.test/v1'],
  ['CARB_DIARY_APPWRITE_PROJECT', ' '],
  ['CARB_DIARY_APPWRITE_KEY', undefined],
  ['CARB_DIARY_PUBLIC_URL', 'diary.example.test'],
  ['CARB_DIARY_ADMIN_EMAIL', 'admin'],
  ['WORKOS_API_KEY', undefined],
])('%s set to %s is named before anything is called', (name, value) => {
  expect(() => connectToCloud({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

test('the phone app has the id that is registered with Appwrite', () => {
  expect([appConfig.ios.bundleIdentifier, appConfig.android.package]).toEqual([PHONE_APP_ID, PHONE_APP_ID]);
});
