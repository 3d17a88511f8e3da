import { isDeepStrictEqual } from 'node:util';

import { ScriptError } from '../support/environment';

export function requireEqual(subject: string, actual: unknown, expected: unknown): void {
  if (isDeepStrictEqual(actual, expected)) return;
  throw new ScriptError(
    `${subject} is ${JSON.stringify(actual)}; expected ${JSON.stringify(expected)}.`,
  );
}

export function requireSameItems(
  subject: string,
  actual: readonly string[],
  expected: readonly string[],
): void {
  const unexpected = actual.filter((item) => !expected.includes(item));
  const missing = expected.filter((item) => !actual.includes(item));
  if (unexpected.length === 0 && missing.length === 0) return;
  throw new ScriptError(
    `${subject}: unexpected [${unexpected.join(', ')}], missing [${missing.join(', ')}].`,
  );
}
