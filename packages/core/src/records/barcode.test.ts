import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { barcodeKey, hasValidCheckDigit, parseBarcode } from './barcode';

describe('barcodeKey', () => {
  test.each([
    ['042563008123', '0042563008123'],
    ['042563008123', '00042563008123'],
    ['96385074', '00000096385074'],
    ['04252614', '042100005264'],
    ['04252614', '0000004252614'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('%s and %s are one product', (a, b) => {
    expect(barcodeKey(a)).toBe(barcodeKey(b));
  });

  test('an outer case is not the product inside it', () => {
    expect(barcodeKey('13017620422000')).not.toBe(barcodeKey('3017620422003'));
  });

  test('padding never changes the key, and a key is its own key', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^0{0,4}\d{8,10}$/), (code) => {
        expect(barcodeKey(code.padStart(14, '0'))).toBe(barcodeKey(code));
        expect(barcodeKey(barcodeKey(code))).toBe(barcodeKey(code));
      }),
    );
  });
});

describe('hasValidCheckDigit', () => {
  test.each(['3017620422003', '96385074', '042100005264', '04252614', '13017620422000'])(
    'accepts %s',
    (code) => {
      expect(hasValidCheckDigit(code)).toBe(true);
    },
  );

  test('refuses any one misread digit of an EAN-13', () => {
    const code = '3017620422003';
    const misreads = [...code].flatMap((_, i) =>
      [...'0123456789'].map((digit) => code.slice(0, i) + digit + code.slice(i + 1)),
    );
    expect(new Set(misreads.filter(hasValidCheckDigit))).toEqual(new Set([code]));
  });

  test.each(['', '0000000', 'https://example.com', '04252615'])('refuses "%s"', (code) => {
    expect(hasValidCheckDigit(code)).toBe(false);
  });
});

test('parseBarcode takes 8 to 14 digits, grouped as on the pack', () => {
  expect(parseBarcode(' 3 017620 422003 ')).toBe('3017620422003');
  expect(['1234567', '123456789012345', '3017620422OO3'].map(parseBarcode)).toEqual([null, null, null]);
});
