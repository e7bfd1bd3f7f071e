import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PersonSwitch } from '@/features/persons/person-switch';
import { Row } from '@/ui/layout';
import { Screen, type ScreenProps } from '@/ui/screen';

const styles = StyleSheet.create({ header: { minHeight: 56, justifyContent: 'space-between' } });

/** A tab's frame: whose diary this is, and the tab's own `actions` beside it. */
export function TabScreen({
  actions,
  ...props
}: Omit<ScreenProps, 'header'> & { actions?: ReactNode }): ReactNode {
  const header = (
    <Row style={styles.header}>
      <PersonSwitch />
      <Row gap="xs">{actions}</Row>
    </Row>
  );
  return <Screen aboveTabs header={header} {...props} />;
}
