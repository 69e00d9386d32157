import {createBlockedTermFinder} from '../content/blocked-terms.ts';
import {InvalidOutputError} from './content-writer.ts';
import {
  outputSchemas,
  type ContentKind,
  type OutputByKind,
} from './output-schemas.ts';

/**
 * Checks shape, length caps and blocked terms, and returns the output with
 * normalised typography. The `InvalidOutputError` that it throws contains none
 * of the output's text, so it is safe to log.
 */
export function validateOutput<Kind extends ContentKind>(
  kind: Kind,
  output: unknown,
  blockedTerms: readonly string[],
): OutputByKind[Kind] {
  const result = outputSchemas[kind].safeParse(output);
  if (!result.success) {
    const causes = result.error.issues.map(
      ({path, message}) => `${[kind, ...path].join('.')}: ${message}`,
    );
    throw new InvalidOutputError(causes.join('; '));
  }

  const findBlockedTerm = createBlockedTermFinder(blockedTerms);
  for (const [field, value] of Object.entries<string | string[]>({
    ...result.data,
  })) {
    if ([value].flat().some(findBlockedTerm)) {
      throw new InvalidOutputError(`${kind}.${field}: contains a blocked term`);
    }
  }
  return result.data;
}
