import {readFileSync} from 'node:fs';
import type {AudioWriter} from '../src/speech/audio-writer.ts';

export const SHORT_CLIP = readFileSync(
  new URL('short-clip.mp3', import.meta.url),
);

/** Records its inputs and answers with `handler`, by default with `SHORT_CLIP`. */
export class FakeAudioWriter implements AudioWriter {
  readonly inputs: (readonly string[])[] = [];
  handler = (): Promise<Buffer> => Promise.resolve(SHORT_CLIP);

  write(sections: readonly string[]): Promise<Buffer> {
    this.inputs.push(sections);
    return this.handler();
  }
}
