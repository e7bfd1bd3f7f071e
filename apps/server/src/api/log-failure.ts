/** Logs where something failed and the kind of error. Its message may quote a meal, so it is left out. */
export function logFailure(doing: string, error: unknown): void {
  const {
    name = 'Error',
    code = '',
    type = '',
    message = '',
    stack = '',
  } = Object(error) as Record<string, unknown>;
  const frames = String(stack)
    .replace(String(message), '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  console.error(
    [`${new Date().toISOString()} ${doing} failed: ${name} ${code} ${type}`.trim(), ...frames].join('\n'),
  );
}
