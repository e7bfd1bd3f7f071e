import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Apple from 'lucide-react-native/icons/apple';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { RequirePerson } from '@/parts/persons/require-person';
import { useKeyboardShown } from '@/platform/keyboard';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { CONTENT_WIDTH, font, radius } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useTheme } from '@/ui/use-theme';
import { navigationStrings } from './strings';

const TABS = [
  { route: 'index', name: 'meal', glyph: Utensils },
  { route: 'foods', name: 'foods', glyph: Apple },
  { route: 'diary', name: 'diary', glyph: NotebookText },
  { route: 'settings', name: 'settings', glyph: Settings },
] as const;

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: 3 },
  pill: { paddingHorizontal: 18, paddingVertical: 3, borderRadius: radius.group, overflow: 'hidden' },
  label: { fontFamily: font.strong },
});

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = { ...useStrings(navigationStrings), settings: useStrings(commonStrings).settings };
  const theme = useTheme();
  const current = state.routes[state.index]?.name;
  // A phone's keyboard covers the tabs. A browser would lift them above it.
  if (useKeyboardShown() && Platform.OS === 'web') return null;
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: theme.surface, borderColor: theme.line, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, name, glyph }) => {
          const selected = route === current;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={selected}
              style={styles.tab}
              onPress={() => navigation.navigate(route)}
            >
              <View style={[styles.pill, selected && { backgroundColor: theme.accentWash }]}>
                <Icon glyph={glyph} tone={tone} />
              </View>
              <Text
                variant="caption"
                tone={tone}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
                style={styles.label}
              >
                {t[name]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <RequirePerson>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ route }) => (
          <Tabs.Screen key={route} name={route} />
        ))}
      </Tabs>
    </RequirePerson>
  );
}
