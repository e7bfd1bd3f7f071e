import type { Tables } from '@carb-diary/foods/tables/tables';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useStrings } from '@/i18n/strings';
import { catalogStrings } from '@/parts/tables/strings';
import { useCiqualInstall } from '@/parts/tables/use-ciqual-install';
import { CIQUAL_PAGE_URL } from '@/state/catalog/download-ciqual';
import { ciqualIn, useTableExchange, useTables } from '@/state/catalog/table-queries';
import { useSession } from '@/state/session/use-session';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Card, Group, ListRow } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Header, Screen } from '@/ui/screen';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { WhenLoaded } from '@/ui/when-loaded';
import { RowProblems } from '../import/row-problems';

interface TableCardProps {
  name: string;
  /** Undefined when it is not installed. */
  count: number | undefined;
  about: string;
  credit: string;
  children?: ReactNode;
}

function TableCard({ name, count, about, credit, children }: TableCardProps): ReactNode {
  const t = useStrings(catalogStrings);
  return (
    <Card>
      <Column gap="xs">
        <Text variant="strong" role="heading" aria-level={2}>
          {name}
        </Text>
        {count === undefined ? (
          <Tag label={t.notInstalled} />
        ) : (
          <Tag tone="accent" glyph={Check} label={t.offline(count)} />
        )}
      </Column>
      <Text variant="small">{about}</Text>
      {children}
      <Text variant="caption" tone="muted">
        {credit}
      </Text>
    </Card>
  );
}

function CiqualCard({ tables }: { tables: Tables }): ReactNode {
  const t = useStrings(catalogStrings);
  const pack = ciqualIn(tables);
  const onServer = useTableExchange().data?.onServer;
  const mayReplace = useSession().account?.role === 'admin' || !onServer;
  const { share, failure, download, pick } = useCiqualInstall();
  return (
    <TableCard
      name={t.ciqual}
      count={pack?.ids.length}
      about={t.ciqualAbout}
      credit={t.ciqualCredit(pack?.edition ?? '2025')}
    >
      {onServer && <Notice message={t.onServer} />}
      {failure && <Notice kind="error" message={failure} />}
      {share !== null ? (
        <Column gap="sm">
          <Text variant="label">{t.installing}</Text>
          <ProgressBar label={t.installing} share={share} />
        </Column>
      ) : (
        <Column gap="sm">
          {!pack && <Button glyph={Download} label={t.download} onPress={download} />}
          {mayReplace && <Button compact kind="secondary" label={pack ? t.replace : t.pick} onPress={pick} />}
          {failure && (
            <Button
              compact
              kind="plain"
              glyph={ExternalLink}
              label={t.openPage}
              onPress={() => void openURL(CIQUAL_PAGE_URL)}
            />
          )}
        </Column>
      )}
    </TableCard>
  );
}

export function FoodTablesScreen(): ReactNode {
  const t = useStrings(catalogStrings);
  const query = useTables();
  const { leftOut } = useCiqualInstall();
  return (
    <Screen header={<Header title={t.title} />}>
      <WhenLoaded query={query}>
        {(tables) => (
          <>
            <CiqualCard tables={tables} />
            <TableCard
              name={t.usda}
              count={tables.packs.find(({ source }) => source === 'usda')?.ids.length}
              about={t.usdaAbout}
              credit={t.usdaCredit}
            />
            <Group>
              <ListRow
                chevron
                glyph={FileSpreadsheet}
                title={t.importList}
                subtitle={t.importListHelp}
                onPress={() => router.push('/import-foods')}
              />
            </Group>
            <Text variant="caption" tone="muted">
              {t.typical}
            </Text>
            <RowProblems problems={leftOut} />
          </>
        )}
      </WhenLoaded>
    </Screen>
  );
}
