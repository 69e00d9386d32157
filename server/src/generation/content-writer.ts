import {
  pairTraitsWithChoices,
  type PillId,
  type RainbowSlot,
  type ResolvedAnswer,
  type Trait,
} from '../content/index.ts';
import type {ContentKind} from './output-schemas.ts';

/** All that the language service may receive about a player. */
export interface ContentWriterInput<Kind extends ContentKind = ContentKind> {
  kind: Kind;
  /** Null for daily content before any quiz. */
  pillId: PillId | null;
  /** Strongest first. */
  traits: readonly Trait[];
  /** `choiceLabels[i]` carried `traits[i]`; further labels follow. */
  choiceLabels: readonly string[];
  /** The Rainbow part that the player opens first. */
  slot?: RainbowSlot;
}

export interface ContentWriter {
  /**
   * Resolves with JSON that has yet to pass `validateOutput`. Rejects with
   * `InvalidOutputError` or `LanguageServiceError`.
   */
  write(input: ContentWriterInput, signal: AbortSignal): Promise<unknown>;
}

/** The service answered with unusable output; a regeneration may succeed. */
export class InvalidOutputError extends Error {
  override name = 'InvalidOutputError';
}

type LanguageServiceFailure = 'refused' | 'timeout' | 'connection_failed';

/** The service gave no output. An aborted signal is reported as `timeout`. */
export class LanguageServiceError extends Error {
  override name = 'LanguageServiceError';
  readonly reason: LanguageServiceFailure;

  constructor(
    reason: LanguageServiceFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.reason = reason;
  }
}

export function createWriterInput<Kind extends ContentKind>(
  kind: Kind,
  pillId: PillId,
  answers: readonly ResolvedAnswer[],
): ContentWriterInput<Kind> {
  const evidence = pairTraitsWithChoices(answers);
  const choices = new Set([...evidence, ...answers].map(({choice}) => choice));
  return {
    kind,
    pillId,
    traits: evidence.map(({trait}) => trait),
    choiceLabels: [...choices].map(({label}) => label),
  };
}
