import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CarbFigure } from '@/ui/carb-figure';
import { Row } from '@/ui/layout';
import { useRoom } from '@/ui/room';
import { Text } from '@/ui/text';

export interface PlanTitle {
  title: string;
  subtitle: string;
  leading?: ReactNode;
}

interface Props extends PlanTitle {
  grams: number | null | undefined;
  /** The figure leaves out a dish. */
  incomplete: boolean;
}

/** Room for "mercredi" at ordinary size. With less, the figure goes on the next line. */
const TITLE_WIDTH = 100;

export function PlanHeading({ title, subtitle, leading, grams, incomplete }: Props): ReactNode {
  const { scale } = useRoom();
  return (
    <Row wrap>
      {leading}
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: TITLE_WIDTH * scale }}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      </View>
      <CarbFigure approximate grams={grams} tone={incomplete ? 'caution' : 'text'} />
    </Row>
  );
}
