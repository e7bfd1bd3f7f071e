import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Picture } from './picture';
import { radius, type Tone } from './theme';
import { useTheme } from './use-theme';

/** Imported one by one: `import Plus from 'lucide-react-native/icons/plus'`. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
}

/** Decoration only: whatever holds it carries the name. */
export const Icon = memo(function Icon({ glyph: Drawing, size = 22, tone = 'text' }: Props): ReactNode {
  const color = useTheme()[tone];
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} strokeWidth={2} />
    </View>
  );
});

interface TileProps extends Props {
  /** An SVG to show instead of the icon. */
  picture?: string;
}

/** An icon on a wash of the accent, to lead a row or an empty state. */
export const IconTile = memo(function IconTile({
  glyph,
  picture,
  size = 40,
  tone = 'accent',
}: TileProps): ReactNode {
  const theme = useTheme();
  const washes: Partial<Record<Tone, string>> = {
    accent: theme.accentWash,
    caution: theme.cautionWash,
    danger: theme.dangerWash,
  };
  const tile = {
    width: size,
    height: size,
    borderRadius: size > 48 ? radius.round : radius.control,
    backgroundColor: washes[tone] ?? theme.sunken,
  };
  return (
    <View style={[tile, { alignItems: 'center', justifyContent: 'center' }]}>
      {picture ? (
        <Picture svg={picture} size={size * 0.7} />
      ) : (
        <Icon glyph={glyph} size={size / 2} tone={tone} />
      )}
    </View>
  );
});
