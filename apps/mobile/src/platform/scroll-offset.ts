/** Leaves a field's hint or error in sight too. */
export const ROOM_BELOW_FIELD = 40;

/** The nearest scroll offset at which something is in sight. If it is taller than the room, its top is. */
export function offsetToShow(
  { top, height }: { top: number; height: number },
  offset: number,
  room: number,
): number {
  return Math.min(top, Math.max(offset, top + height - room));
}
