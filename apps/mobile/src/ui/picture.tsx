import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';

export interface PictureProps {
  svg: string;
  size: number;
}

/** A list shows the same few pictures again and again, so each is parsed once. */
const parsed = new Map<string, JsxAST | null>();

/** One of the app's own SVG pictures. Decoration only: whatever holds it carries the name. */
export const Picture = memo(function Picture({ svg, size }: PictureProps): ReactNode {
  const ast = parsed.get(svg) ?? parse(svg);
  parsed.set(svg, ast);
  return (
    <View aria-hidden>
      <SvgAst ast={ast} override={{ width: size, height: size }} />
    </View>
  );
});
