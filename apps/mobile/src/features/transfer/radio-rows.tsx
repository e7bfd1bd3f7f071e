import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from '@/ui/choice';
import { Icon } from '@/ui/icon';
import { Group, ListRow } from '@/ui/list';
import { Touchable } from '@/ui/touchable';

interface Props<Value> {
  label: string;
  options: readonly (Option<Value> & { help: string })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of a few values that each need a sentence. */
export function RadioRows<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <Group>
        {options.map((option) => {
          const checked = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={checked}
              onPress={() => onChange(option.value)}
            >
              <ListRow
                glyph={option.glyph}
                title={option.label}
                subtitle={option.help}
                trailing={<Icon glyph={checked ? CircleCheck : Circle} tone={checked ? 'accent' : 'muted'} />}
              />
            </Touchable>
          );
        })}
      </Group>
    </View>
  );
}
