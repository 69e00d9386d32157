import {describe, expect, it, vi} from 'vitest';
import {shouldTestSpeech} from '../../test/support/speech-programs.ts';
import {createFliteAudioWriter} from './flite-audio-writer.ts';

const MP3_BYTES_PER_SECOND = 4000;

it('refuses to start without flite and lame', async () => {
  vi.stubEnv('PATH', import.meta.dirname);

  await expect(createFliteAudioWriter()).rejects.toThrow(
    'Install flite and lame on the PATH.',
  );
});

describe.runIf(shouldTestSpeech)('with flite and lame', () => {
  it('writes mono MP3 frames at 16 kHz and 32 kbit/s', async () => {
    const writer = await createFliteAudioWriter();

    const clip = await writer.write(['A paper boat drifts in.']);

    expect(clip.toString('hex', 0, 4)).toBe('fff348c4');
  });

  it('adds the speech and a pause for each section', async () => {
    const writer = await createFliteAudioWriter();

    const clip = await writer.write(['Yes.', 'Yes.', 'Yes.', 'Yes.']);

    expect(clip.length / MP3_BYTES_PER_SECOND).toBeCloseTo(5.6, 0);
  });

  it('speaks a last sentence of one word', async () => {
    const writer = await createFliteAudioWriter();

    const shortClip = await writer.write(['You stay.']);
    const longClip = await writer.write(['You stay. Always.']);

    expect(longClip.length).toBeGreaterThan(shortClip.length);
  });

  it('speaks typographic text like its plain form', async () => {
    const writer = await createFliteAudioWriter();

    expect(await writer.write(['It’s a *café*.'])).toEqual(
      await writer.write(["It's a cafe."]),
    );
  });

  it('skips a section without words', async () => {
    const writer = await createFliteAudioWriter();

    expect(await writer.write(['Hello.', '✨…'])).toEqual(
      await writer.write(['Hello.']),
    );
  });
});
