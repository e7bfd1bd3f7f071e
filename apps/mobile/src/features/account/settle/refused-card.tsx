import type { RefusedChange } from '@carb-diary/replica/outbox';
import type { ReactNode } from 'react';
import { commonStrings } from '@/i18n/common-strings';
import { useStrings } from '@/i18n/strings';
import { useConnection } from '@/state/session/use-session';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Card } from '@/ui/list';
import { Text } from '@/ui/text';
import { DiscardButton } from './discard-button';
import { RecordSummary } from './record-summary';
import { settleStrings } from './strings';
import { useSettle } from './use-settle';

export function RefusedCard({ change }: { change: RefusedChange }): ReactNode {
  const t = useStrings(settleStrings);
  const { retry } = useStrings(commonStrings);
  const { outbox } = useConnection().replica;
  const { settle, busy } = useSettle();
  return (
    <Card>
      <RecordSummary kind={change.kind} record={change.record} />
      <Text variant="small" tone="danger">
        {t.refusals[change.refusal.reason]}
      </Text>
      <Row wrap>
        <Button
          compact
          kind="secondary"
          label={retry}
          disabled={busy}
          onPress={() => settle(() => outbox.retry(change))}
        />
        <DiscardButton
          question={t.discardChange}
          consequence={t.discardChangeHelp}
          onDiscard={() => settle(() => outbox.discard(change))}
        />
      </Row>
    </Card>
  );
}
