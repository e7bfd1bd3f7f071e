import type { Food } from '@carb-diary/core/records/food';
import { router } from 'expo-router';
import { create } from 'zustand';

interface PlanPicking {
  /** The saved plan whose editor is open. Null for a pasted menu. */
  planId: string | null;
  /** Scanned or created on another screen, and waiting for its amount. */
  food: Food | null;
}

export const usePlanPicking = create<PlanPicking>(() => ({ planId: null, food: null }));

export function addToPlan(food: Food): void {
  const { planId } = usePlanPicking.getState();
  usePlanPicking.setState({ food });
  router.dismissTo(planId === null ? '/plans/new' : `/plans/${planId}`);
}
