import type { CurrentPlan } from '@carb-diary/core/counting/current-plan';
import type { Person } from '@carb-diary/core/records/person';
import { uncountedDishes } from '@carb-diary/core/records/planning';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '@/i18n/strings';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { LeftoversSheet } from './leftovers-sheet';
import { PlanCard } from './plan-card';
import { planPartStrings } from './strings';
import { usePlanActions } from './use-plan-actions';

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

/** A plan whose day has come. One with a dish that has no figure cannot be saved as it stands. */
export function PlanOffer({ plan, person }: { plan: CurrentPlan; person: Person }): ReactNode {
  const t = useStrings(planPartStrings);
  const { confirm, openAsMeal } = usePlanActions(plan, person);
  const [asking, setAsking] = useState(false);
  if (uncountedDishes(plan).length > 0) {
    return (
      <PlanCard plan={plan}>
        <Button compact kind="secondary" label={t.finish} onPress={openAsMeal} />
      </PlanCard>
    );
  }
  const button = { compact: true, style: styles.button };
  return (
    <PlanCard plan={plan}>
      <Row wrap>
        <Button {...button} glyph={Check} label={t.eaten} onPress={() => confirm(plan.items)} />
        <Button {...button} kind="neutral" label={t.someLeft} onPress={() => setAsking(true)} />
      </Row>
      {asking && (
        <LeftoversSheet
          plan={plan}
          personName={person.name}
          onConfirm={(items) => {
            setAsking(false);
            confirm(items);
          }}
          onChange={() => {
            setAsking(false);
            openAsMeal();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </PlanCard>
  );
}
