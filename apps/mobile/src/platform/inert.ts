/** A view's props that keep a browser's keyboard out of it, which `aria-hidden` does not. Phones ignore them. */
export function inert(outOfReach = true): object {
  return { inert: outOfReach };
}
