import {existsSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {loadContent} from '../loading/load-content.ts';
import type {SeedContent} from '../seed-content.ts';
import {SEED_DIRECTORY} from '../seed-directory.ts';
import {formatResults} from './result-preview.ts';

const USAGE = `Usage: npm run content -- [SEED_DIRECTORY] [--answers SET_ID:LETTERS]...

Validates the seed files: format, sizes, ids, blocked terms, illustrations,
trait balance, and repeated titles and sentences. It changes nothing.

  SEED_DIRECTORY  Defaults to server/seed.
  -a, --answers   Also prints the card, guide and chapter for one letter (a to d)
                  per question. Repeat it for a chapter over several sets.
  -h, --help      Prints this text.

Example: npm run content -- --answers love-1:abcdab --answers love-2:ddcbaa`;

function formatSummary({pills, templates}: SeedContent): string {
  const counts = [
    `${pills.length} pills`,
    `${pills.flatMap(pill => pill.sets).length} sets`,
    `${pills.flatMap(pill => Object.keys(pill.illustrations)).length} illustrations`,
    `${Object.values(templates.capsules).flat().length} capsules`,
    `${Object.values(templates.rainbow).flat().length} Rainbow days`,
  ];
  return `The seed is valid: ${counts.join(', ')}.`;
}

/** Returns the command's output, or throws an error whose message is for the editor. */
export function runContentCommand(
  args: string[],
  workingDirectory: string,
): string {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {
      answers: {type: 'string', short: 'a', multiple: true},
      help: {type: 'boolean', short: 'h'},
    },
  });
  if (values.help) {
    return USAGE;
  }
  if (positionals.length > 1) {
    throw new Error(
      `Expected one seed directory, received ${positionals.join(', ')}`,
    );
  }

  const seedDirectory = path.resolve(
    workingDirectory,
    positionals[0] ?? SEED_DIRECTORY,
  );
  if (!existsSync(seedDirectory)) {
    throw new Error(`Seed directory ${seedDirectory} does not exist`);
  }
  const content = loadContent(seedDirectory);
  return values.answers
    ? formatResults(content, values.answers)
    : formatSummary(content);
}
