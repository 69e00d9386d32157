import {once} from 'node:events';
import {
  LanguageServiceError,
  type ContentWriter,
  type ContentWriterInput,
} from '../src/generation/content-writer.ts';
import type {OutputByKind} from '../src/generation/output-schemas.ts';

export const FAKE_OUTPUTS: OutputByKind = {
  card: {
    title: 'Generated title',
    portrait: 'Generated first sentence. Generated second sentence.',
  },
  guide: {
    strengths: [1, 2, 3].map(number => `Generated strength ${number}.`),
    blindSpots: [1, 2].map(number => `Generated blind spot ${number}.`),
    tryThisMonth: 'Generated invitation.',
    questions: [1, 2, 3].map(number => `Generated question ${number}?`),
  },
  chapter: {
    title: 'Generated chapter',
    paragraphs: [1, 2, 3, 4, 5, 6].map(
      number => `Generated paragraph ${number}.`,
    ),
  },
  capsule: {insight: 'Generated insight.', task: 'Generated task.'},
  rainbow: {
    theme: 'Generated theme',
    morning: 'Generated morning.',
    midday: 'Generated midday.',
    evening: 'Generated evening.',
  },
};

type WriteHandler = (input: ContentWriterInput, signal: AbortSignal) => unknown;

/** Records its inputs and answers with `handler`, by default with `FAKE_OUTPUTS`. */
export class FakeContentWriter implements ContentWriter {
  readonly inputs: ContentWriterInput[] = [];
  handler: WriteHandler = input => FAKE_OUTPUTS[input.kind];

  async write(
    input: ContentWriterInput,
    signal: AbortSignal,
  ): Promise<unknown> {
    this.inputs.push(input);
    return await this.handler(input, signal);
  }
}

export function refuseRequest(): never {
  throw new LanguageServiceError('refused', 'Fake refusal');
}

export async function hangUntilAborted(
  _input: ContentWriterInput,
  signal: AbortSignal,
): Promise<never> {
  if (!signal.aborted) {
    await once(signal, 'abort');
  }
  throw new LanguageServiceError('timeout', 'Fake timeout');
}
