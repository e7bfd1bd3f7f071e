import Big from 'big.js';

/** `value × by ÷ over` in decimal, rounded half up: binary floats would turn 1.65 into 1.6. */
export function scale(value: number, by: number, over: number, decimals: number): number {
  return new Big(value).times(by).div(over).round(decimals, Big.roundHalfUp).toNumber();
}

export function round(value: number, decimals: number): number {
  return new Big(value).round(decimals, Big.roundHalfUp).toNumber();
}

export function add(a: number, b: number): number {
  return new Big(a).plus(b).toNumber();
}

/** The exact sum of figures that are already rounded to 0.1. */
export function sumTenths(values: readonly number[]): number {
  return values.reduce((tenths, value) => tenths + Math.round(value * 10), 0) / 10;
}
