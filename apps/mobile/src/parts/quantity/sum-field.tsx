import Calculator from 'lucide-react-native/icons/calculator';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { focusAtEnd } from '@/platform/select-text';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TextField, type TextFieldProps } from '@/ui/text-field';
import { radius } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useTheme } from '@/ui/use-theme';
import { scaleStrings } from './scale-strings';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The field also takes "1/2" and "450/4". */
  fractions?: boolean;
  /** It sits between a stepper's − and +, which keys with the same signs would be taken for. */
  counted?: boolean;
  /** After the signs. */
  moreKeys?: ReactNode;
}

const SIGNS = { minus: '−', plus: '+', divide: '/' } as const;
const LAST_SIGN = /[-−+/]\s*$/;

const styles = StyleSheet.create({
  key: { flex: 1, alignItems: 'center', borderRadius: radius.control },
});

/** A number field that takes sums. A phone's number pad has no signs, so it brings its own keys. */
export function SumField({ ref, fractions, counted, moreKeys, style, ...field }: Props): ReactNode {
  const { value, onChangeText } = field;
  const t = useStrings(scaleStrings);
  const { sunken } = useTheme();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  const [open, setOpen] = useState(false);
  const [taps, setTaps] = useState(0);
  // A tap takes the focus, and a number that came back selected would be lost to the next digit.
  const goOnTyping = useEffectEvent(() => input.current && focusAtEnd(input.current, value.length));
  useEffect(() => {
    if (taps > 0) goOnTyping();
  }, [taps]);

  const key = (name: keyof typeof SIGNS): ReactNode => (
    <Touchable
      repeatable
      aria-label={t[name]}
      disabled={value.trim() === ''}
      style={[styles.key, { backgroundColor: sunken }]}
      onPress={() => {
        onChangeText(value.replace(LAST_SIGN, '') + SIGNS[name]);
        setTaps(taps + 1);
      }}
    >
      <Text variant="heading">{SIGNS[name]}</Text>
    </Touchable>
  );
  return (
    <Column gap="sm" style={style}>
      <TextField
        ref={input}
        inputMode="decimal"
        autoComplete="off"
        accessory={
          <IconButton
            label={t.sums}
            glyph={Calculator}
            kind={open ? 'secondary' : 'plain'}
            aria-expanded={open}
            onPress={() => {
              setOpen(!open);
              setTaps(taps + 1);
            }}
          />
        }
        {...field}
      />
      {open && (
        <Row>
          {!counted && key('minus')}
          {!counted && key('plus')}
          {fractions && key('divide')}
          {moreKeys}
        </Row>
      )}
    </Column>
  );
}
