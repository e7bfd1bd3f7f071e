import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's own knows only UTF-8, and spreadsheets also write Windows-1252.
Object.assign(globalThis, { TextDecoder });
