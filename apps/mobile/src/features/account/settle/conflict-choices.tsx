import type { Conflict } from '@carb-diary/replica/conflicts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { useInstantText } from '@/parts/sync/use-instant-text';
import { useConnection } from '@/state/session/use-session';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Group } from '@/ui/list';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { RecordSummary } from './record-summary';
import { settleStrings } from './strings';
import { useSettle } from './use-settle';

/** The versions of one record, one above the other. */
export function ConflictChoices({ conflict }: { conflict: Conflict }): ReactNode {
  const t = useStrings(settleStrings);
  const instantText = useInstantText();
  const { replica } = useConnection();
  const { settle, busy } = useSettle();
  const meals = conflict.choices.filter(({ record }) => record?.kind === 'meal').length;
  return (
    <Group>
      {conflict.choices.map((choice, index) => (
        <Column key={index} testID="version" gap="sm" style={{ padding: space.lg }}>
          <Row wrap style={{ justifyContent: 'space-between' }}>
            <Text variant="caption" tone="muted">
              {(choice.mine ? t.here : t.elsewhere)(instantText(choice.updatedAt))}
            </Text>
            {index === 0 && <Tag tone="accent" glyph={Check} label={t.inUse} />}
          </Row>
          <RecordSummary kind={conflict.kind} record={choice.record} />
          <Button
            compact
            kind="secondary"
            label={choice.record ? t.keep : t.keepDeleted}
            disabled={busy}
            onPress={() => settle(() => replica.conflicts.settle(conflict, choice))}
          />
        </Column>
      ))}
      {meals > 1 && (
        <Column gap="sm" style={{ padding: space.lg }}>
          <Text variant="small" tone="muted">
            {t.keepAllHelp}
          </Text>
          <Button
            compact
            kind="secondary"
            label={t.keepAll(meals)}
            disabled={busy}
            onPress={() => settle(() => replica.conflicts.keepAll(conflict))}
          />
        </Column>
      )}
    </Group>
  );
}
