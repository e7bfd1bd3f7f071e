const BARCODE = /^\d{8,14}$/;

/** The digits of a barcode as printed or typed, spaces and dashes aside. Null unless there are 8 to 14. */
export function parseBarcode(text: string): string | null {
  const digits = text.replace(/[\s-]/g, '');
  return BARCODE.test(digits) ? digits : null;
}

/** GS1's rule: weighted 1, 3, 1… from the right, the digits add up to a multiple of ten. */
function addsUp(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, i) => total + Number(digit) * (i % 2 ? 3 : 1), 0);
  return sum % 10 === 0;
}

/** A UPC-E is a UPC-A with a run of zeros left out, and its seventh digit says where. */
function expandUpcE(code: string): string {
  const place = code.charAt(6);
  const check = code.charAt(7);
  if (place <= '2') return `${code.slice(0, 3)}${place}0000${code.slice(3, 6)}${check}`;
  if (place === '3') return `${code.slice(0, 4)}00000${code.slice(4, 6)}${check}`;
  if (place === '4') return `${code.slice(0, 5)}00000${code.slice(5, 6)}${check}`;
  return `${code.slice(0, 6)}0000${place}${check}`;
}

/** Without its padding: 8 digits, 13, or the 14 of an outer case. Open Food Facts files products so. */
export function unpaddedBarcode(code: string): string {
  const digits = code.replace(/^0+/, '');
  return digits.padStart(digits.length <= 8 ? 8 : 13, '0');
}

/**
 * The same text for one product, whether its digits came as EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14.
 * Compare and index barcodes by this; store and show them as they were given.
 */
export function barcodeKey(code: string): string {
  const short = unpaddedBarcode(code);
  if (short.length !== 8 || !short.startsWith('0')) return short;
  const expanded = expandUpcE(short);
  return addsUp(expanded) ? unpaddedBarcode(expanded) : short;
}

/** False for a misread or mistyped barcode. */
export function hasValidCheckDigit(code: string): boolean {
  return BARCODE.test(code) && addsUp(barcodeKey(code));
}
