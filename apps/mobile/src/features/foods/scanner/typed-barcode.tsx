import { hasValidCheckDigit, parseBarcode } from '@carb-diary/core/records/barcode';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { IconButton } from '@/ui/button';
import { TextField } from '@/ui/text-field';
import { scannerStrings } from './strings';

interface Props {
  /** A shop's own code may have no check digit, and is accepted once a food has it. */
  isKnown: (barcode: string) => boolean;
  onBarcode: (barcode: string) => void;
}

export function TypedBarcode({ isKnown, onBarcode }: Props): ReactNode {
  const t = useStrings(scannerStrings);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const submit = (): void => {
    const barcode = parseBarcode(text);
    if (!barcode) setError(t.digitsProblem);
    else if (hasValidCheckDigit(barcode) || isKnown(barcode)) onBarcode(barcode);
    else setError(t.checkDigitProblem);
  };
  return (
    <TextField
      label={t.digits}
      value={text}
      error={error}
      inputMode="numeric"
      enterKeyHint="search"
      autoComplete="off"
      onChangeText={(typed) => {
        setText(typed);
        setError(undefined);
      }}
      onSubmitEditing={submit}
      accessory={<IconButton kind="secondary" label={t.lookUp} glyph={ArrowRight} onPress={submit} />}
    />
  );
}
