import type { Account } from '@carb-diary/core/api/account';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { Row } from '@/ui/layout';
import { Tag } from '@/ui/tag';
import { userStrings } from './user-strings';

const TONES = { invited: 'caution', active: 'accent', deactivated: 'danger' } as const;

export function UserTags({ user }: { user: Account }): ReactNode {
  const t = useStrings(userStrings);
  return (
    <Row wrap gap="xs" style={{ paddingTop: 2 }}>
      <Tag label={t.roles[user.role]} />
      <Tag label={t.statuses[user.status]} tone={TONES[user.status]} />
    </Row>
  );
}
