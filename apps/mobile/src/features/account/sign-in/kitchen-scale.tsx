import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text, TSpan } from 'react-native-svg';
import { useFormat } from '@/i18n/language';
import { font, radius } from '@/ui/theme';
import { useTheme } from '@/ui/use-theme';

/** Food keeps its colours in the dark. */
const FOOD = {
  crust: '#D9964A',
  crumb: '#F8E3B8',
  apple: '#D2513C',
  shine: '#F0917C',
  pear: '#B9C256',
  leaf: '#5E8A3A',
  stalk: '#6B4A2B',
};

const styles = StyleSheet.create({
  panel: { flexGrow: 1, minHeight: 96, borderRadius: radius.panel, overflow: 'hidden' },
});

function Foods(): ReactNode {
  return (
    <G strokeLinecap="round">
      <G transform="rotate(14 172 100)">
        <Rect x={152} y={22} width={42} height={130} rx={21} fill={FOOD.crust} />
        <Path d="M164 52l18-11M164 74l18-11M164 96l18-11" stroke={FOOD.crumb} strokeWidth={6} />
      </G>
      <G transform="rotate(14 208 112)">
        <Path d="M208 66q0-9 5-13" stroke={FOOD.stalk} strokeWidth={4} fill="none" />
        <Path d="M208 64c20 0 14 24 23 37s4 41-23 41-32-28-23-41 3-37 23-37z" fill={FOOD.pear} />
      </G>
      <Path d="M118 84q0-13-6-19" stroke={FOOD.stalk} strokeWidth={4} fill="none" />
      <Path d="M119 74q3-18 23-17-2 19-23 17z" fill={FOOD.leaf} />
      <Path d="M118 82c18-11 38 0 38 24s-18 40-38 36c-20 4-38-12-38-36s20-35 38-24z" fill={FOOD.apple} />
      <Path d="M91 104q1-11 10-14" stroke={FOOD.shine} strokeWidth={5} fill="none" />
    </G>
  );
}

/** A bowl on a scale that reads carbohydrate. It takes whatever height the form leaves. */
export function KitchenScale(): ReactNode {
  const theme = useTheme();
  const format = useFormat();
  const body = theme.scheme === 'dark' ? theme.text : theme.surface;
  const ink = theme.scheme === 'dark' ? theme.ground : theme.text;
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: theme.accentWash }]}>
      <Svg width="100%" height="100%" viewBox="0 0 320 300" style={StyleSheet.absoluteFill}>
        <Circle cx={160} cy={150} r={132} fill={theme.accent} opacity={0.09} />
        <Foods />
        <Path d="M68 118h184c0 38-26 60-58 66v6h-68v-6c-32-6-58-28-58-66z" fill={theme.accent} />
        <Rect x={62} y={113} width={196} height={10} rx={5} fill={theme.accent} />
        <Path
          d="M89 138q7 19 26 27"
          stroke={theme.accentWash}
          strokeWidth={5}
          strokeLinecap="round"
          opacity={0.45}
          fill="none"
        />
        <Rect x={144} y={194} width={32} height={14} fill={theme.border} />
        <Rect x={88} y={190} width={144} height={8} rx={4} fill={theme.border} />
        <Rect x={90} y={266} width={24} height={12} rx={5} fill={theme.border} />
        <Rect x={206} y={266} width={24} height={12} rx={5} fill={theme.border} />
        <Rect x={66} y={204} width={188} height={68} rx={22} fill={body} />
        <Text x={160} y={253} textAnchor="middle" fontFamily={font.heavy} fontSize={42} fill={ink}>
          {format.carbFigure(62.5)}
          <TSpan dx={5} fontFamily={font.strong} fontSize={20}>
            g
          </TSpan>
        </Text>
      </Svg>
    </View>
  );
}
