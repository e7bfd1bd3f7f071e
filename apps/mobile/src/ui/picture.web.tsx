import { memo, type ReactNode } from 'react';
import type { PictureProps } from './picture';

/** As an image it is one element, which the browser paints once for all the rows that show it. */
export const Picture = memo(function Picture({ svg, size }: PictureProps): ReactNode {
  const source = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return <img alt="" draggable={false} width={size} height={size} src={source} />;
});
