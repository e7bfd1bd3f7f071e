import type { PersonColor } from '@carb-diary/core/records/person';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, group: 18, panel: 28, round: 999 } as const;
export const TOUCH_SIZE = 44;
export const CONTENT_WIDTH = 640;

export const font = {
  regular: 'Figtree-Medium',
  strong: 'Figtree-SemiBold',
  heavy: 'Figtree-ExtraBold',
} as const;

export type Scheme = 'light' | 'dark';

const LIGHT = {
  ground: '#F7F3EC',
  surface: '#FFFDFA',
  sunken: '#EDE6DA',
  /** Like `sunken`, for what may also lie on a wash. */
  veil: 'rgba(38, 33, 27, 0.07)',
  line: '#E4DCCF',
  border: '#958A7B',
  text: '#26211B',
  muted: '#655C51',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  dangerWash: '#FAE3DF',
  caution: '#7A5200',
  cautionWash: '#FBEDCB',
  /** The fill of the one button that answers a caution. */
  amber: '#F5BE4F',
  onAmber: '#26211B',
  scrim: 'rgba(23, 20, 17, 0.5)',
};

const DARK: typeof LIGHT = {
  ground: '#171411',
  surface: '#231F1A',
  sunken: '#302A23',
  veil: 'rgba(244, 238, 228, 0.07)',
  line: '#38322A',
  border: '#7D7365',
  text: '#F4EEE4',
  muted: '#B5AB9C',
  onAccent: '#171411',
  danger: '#FFA399',
  dangerWash: '#40201C',
  caution: '#F0C66B',
  cautionWash: '#382C10',
  amber: '#F0C66B',
  onAmber: '#171411',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Each is the accent and its wash. */
const ACCENTS: Record<PersonColor, Record<Scheme, [string, string]>> = {
  teal: { light: ['#0B6B63', '#DCEDE7'], dark: ['#6FD3C4', '#16332F'] },
  blue: { light: ['#2457B0', '#E0E8F6'], dark: ['#9DBDFA', '#1D2940'] },
  violet: { light: ['#6A45B0', '#EAE3F4'], dark: ['#C3ABF5', '#2D2442'] },
  berry: { light: ['#AB2763', '#F7E0E7'], dark: ['#F59CC0', '#3E1F2C'] },
  clay: { light: ['#A1440E', '#F8E4D3'], dark: ['#F5AD7C', '#3D2617'] },
  olive: { light: ['#566414', '#E8EBCF'], dark: ['#C1CF73', '#2A2E15'] },
};

export type Theme = typeof LIGHT & { scheme: Scheme; accent: string; accentWash: string };

/** The colours that text and icons may have. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'onAmber' | 'danger' | 'caution' | 'ground';

export function themeOf(scheme: Scheme, color: PersonColor): Theme {
  const [accent, accentWash] = ACCENTS[color][scheme];
  return { ...(scheme === 'dark' ? DARK : LIGHT), scheme, accent, accentWash };
}
