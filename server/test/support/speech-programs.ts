import {spawnSync} from 'node:child_process';

/** flite and lame are optional outside CI. The production entry also needs them. */
export const shouldTestSpeech =
  Boolean(process.env.CI) ||
  ['flite', 'lame'].every(program => !spawnSync(program, ['--version']).error);
