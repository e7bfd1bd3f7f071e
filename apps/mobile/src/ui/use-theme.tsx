import type { PersonColor } from '@carb-diary/core/records/person';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { themeOf, type Theme } from './theme';

const ThemeContext = createContext(themeOf('light', 'teal'));

/** Gives everything inside a person's colour as its accent, in the device's light or dark. */
export function AccentProvider({
  color = 'teal',
  children,
}: {
  color?: PersonColor;
  children: ReactNode;
}): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(() => themeOf(scheme, color), [scheme, color]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
