import type { ReactNode } from 'react';
import { Chip, ChipStrip } from './chip';
import { Field } from './field';
import type { Glyph } from './icon';
import { Row } from './layout';
import { useRoom } from './room';
import { space } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
  glyph?: Glyph;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** One line that scrolls, instead of wrapping. */
  scroll?: boolean;
  /** The chips are stretched to fill each line. */
  fill?: boolean;
  /** Short labels in equal cells, so many to a line. */
  columns?: number;
  /** Leave the label to screen readers. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

const FILL = { flexGrow: 1, paddingHorizontal: space.sm };

/** One of a few values, as chips. */
export function Choice<Value>({
  options,
  value,
  onChange,
  scroll,
  fill,
  columns,
  ...field
}: Props<Value>): ReactNode {
  const unanswered = options.every((option) => option.value !== value);
  const { narrow } = useRoom();
  // Short of an equal share, to leave room for the gaps. Large text may need a wider cell.
  const share = columns && (`${100 / columns - 4}%` as const);
  const cell = share ? [FILL, narrow ? { minWidth: share } : { flexBasis: share }] : fill && FILL;
  const group = (
    <Row role="radiogroup" aria-label={field.label} wrap={!scroll}>
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          aria-checked={option.value === value}
          tabIndex={unanswered && index === 0 ? 0 : undefined}
          selected={option.value === value}
          label={option.label}
          glyph={option.glyph}
          style={cell}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return <Field {...field}>{scroll ? <ChipStrip>{group}</ChipStrip> : group}</Field>;
}
