import { useState, type ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';

interface Props {
  question: string;
  consequence: string;
  onDiscard: () => void;
}

/** No other device has what it discards, so it asks first. */
export function DiscardButton({ question, consequence, onDiscard }: Props): ReactNode {
  const { discard } = useStrings(commonStrings);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button compact kind="danger" label={discard} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={question}
          message={consequence}
          confirmLabel={discard}
          onConfirm={() => {
            setAsking(false);
            onDiscard();
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
