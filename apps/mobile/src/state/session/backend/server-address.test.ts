import { expect, test } from 'vitest';
import { parseServerAddress } from './server-address';

test.each([
  ['diary.example.org', 'https://diary.example.org'],
  [' Diary.Example.org:8443/ ', 'https://diary.example.org:8443'],
  ['https://diary.example.org/invite#token', 'https://diary.example.org'],
  ['http://localhost:8080', 'http://localhost:8080'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
])('%s is the server at %s', (typed, url) => {
  expect(parseServerAddress(typed, false)).toEqual({ url });
});

test.each(['http://diary.example.org', 'http://192.168.1.20:8080', 'http://127.0.0.1.example.org'])(
  'plain HTTP to %s is refused, except in development',
  (typed) => {
    expect(parseServerAddress(typed, false)).toEqual({ problem: 'insecure-address' });
    expect(parseServerAddress(typed, true)).toEqual({ url: typed });
  },
);

test.each(['', 'my server', 'ftp://example.org', 'anna@example.org', 'http://localhost@example.org'])(
  '"%s" is not an address',
  (typed) => {
    expect(parseServerAddress(typed, true)).toEqual({ problem: 'invalid-address' });
  },
);
