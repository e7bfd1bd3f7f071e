import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

const STEPS: Record<string, number | undefined> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget: control } = event;
  const step = STEPS[key];
  if (event.altKey || event.metaKey || (key !== ' ' && !step)) return;
  event.preventDefault();
  if (!step) return control.click();

  const group = control.closest('[role=radiogroup], [role=tablist]');
  const members = [...(group?.querySelectorAll<HTMLElement>('[role=radio], [role=tab]') ?? [])];
  const next = members.at((members.indexOf(control) + step) % members.length);
  next?.focus();
  // In a sheet, choosing may close it, so there the arrows only move and Space chooses.
  if (!control.closest('[role=dialog]')) next?.click();
}

/** react-native-web gives radios and tabs only Enter. This adds Space, the arrows and one Tab stop a group. */
export function choiceKeys(control: PressableProps): object {
  if (control.role !== 'radio' && control.role !== 'tab') return {};
  const chosen = control['aria-checked'] ?? control['aria-selected'];
  return { onKeyDown, tabIndex: control.tabIndex ?? (chosen ? 0 : -1) };
}
