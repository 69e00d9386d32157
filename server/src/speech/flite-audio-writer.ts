import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {availableParallelism, tmpdir} from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import {StartupError} from '../startup.ts';
import type {AudioWriter} from './audio-writer.ts';
import {runProgram} from './run-program.ts';
import {prepareSpeechText} from './speech-text.ts';

// flite's rms voice writes mono 16-bit samples at 16 kHz after a fixed header.
const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const WAV_SAMPLE_RATE_OFFSET = 24;

const PAUSE_SECONDS = 0.5;
const PAUSE_SAMPLES = Buffer.alloc(
  PAUSE_SECONDS * SAMPLE_RATE * BYTES_PER_SAMPLE,
);

// Raw samples from stdin to 32 kbit/s on stdout. A constant bit rate keeps seeking exact.
const LAME_ARGS =
  `--quiet -r -s ${SAMPLE_RATE / 1000} -m m --cbr -b 32 - -`.split(' ');

/** Leaves one core for requests. */
const MAX_PROCESS_COUNT = Math.max(1, availableParallelism() - 1);

/** flite exits with status 0 after a failure, and substitutes an 8 kHz voice for a missing one. */
function extractSamples(wav: Buffer): Buffer {
  if (
    wav.length <= WAV_HEADER_BYTES ||
    wav.readUInt32LE(WAV_SAMPLE_RATE_OFFSET) !== SAMPLE_RATE
  ) {
    throw new Error(`flite wrote no samples at ${SAMPLE_RATE} Hz`);
  }
  return wav.subarray(WAV_HEADER_BYTES);
}

async function synthesizeSamples(text: string): Promise<Buffer> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'octavo-speech-'));
  try {
    const outputPath = path.join(outputDirectory, 'speech.wav');
    // Without the final newline, flite drops a last sentence of one word.
    await runProgram(
      'flite',
      ['-voice', 'rms', '-f', '-', '-o', outputPath],
      `${text}\n`,
    );
    return extractSamples(await readFile(outputPath));
  } finally {
    await rm(outputDirectory, {recursive: true});
  }
}

/** Throws a `StartupError` unless flite and lame can produce a test clip. */
export async function createFliteAudioWriter(): Promise<AudioWriter> {
  const limit = pLimit(MAX_PROCESS_COUNT);

  async function write(sections: readonly string[]): Promise<Buffer> {
    const texts = sections
      .map(prepareSpeechText)
      .filter(text => /[a-z0-9]/i.test(text));
    const sectionSamples = await limit.map(texts, synthesizeSamples);
    const samples = Buffer.concat(
      sectionSamples.flatMap(section => [section, PAUSE_SAMPLES]),
    );
    return limit(runProgram, 'lame', LAME_ARGS, samples);
  }

  try {
    await write(['Ready.']);
  } catch (error) {
    throw new StartupError(
      `Speech synthesis failed (${String(error)}). Install flite and lame on the PATH.`,
    );
  }
  return {write};
}
