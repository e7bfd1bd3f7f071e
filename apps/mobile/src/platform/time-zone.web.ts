/** A browser's dates follow the device's zone by themselves. */
export function followTimeZone(): () => void {
  return () => {};
}
