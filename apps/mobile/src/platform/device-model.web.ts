const MODELS: readonly (readonly [RegExp, string])[] = [
  [/iPhone/, 'iPhone'],
  [/iPad/, 'iPad'],
  [/Android/, 'Android'],
  [/CrOS/, 'Chromebook'],
  [/Macintosh/, 'Mac'],
];

export function deviceModel(): string {
  return MODELS.find(([pattern]) => pattern.test(navigator.userAgent))?.[1] ?? 'PC';
}
