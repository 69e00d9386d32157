import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {onTestFinished} from 'vitest';
import {stringify} from 'yaml';
import type {SeedContent} from '../src/content/index.ts';
import {createFixtureContent} from './fixture-content.ts';

/** Creates an empty directory that is removed after the current test. */
export function createSeedDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'octavo-seed-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));

  function writeFile(file: string, data: string | Buffer) {
    mkdirSync(path.dirname(path.join(directory, file)), {recursive: true});
    writeFileSync(path.join(directory, file), data);
  }

  function writeYaml(file: string, document: unknown) {
    writeFile(file, stringify(document, {lineWidth: 0}));
  }

  return {
    directory,
    writeFile,
    writeYaml,
    editFile: (file: string, edit: (source: string) => string | Buffer) =>
      writeFile(file, edit(readFileSync(path.join(directory, file), 'utf8'))),
    removeFile: (file: string) => rmSync(path.join(directory, file)),
  };
}

export function writeFixtureSeed(
  content: SeedContent = createFixtureContent(),
) {
  const seed = createSeedDirectory();
  const {writeFile, writeYaml} = seed;
  const {pills, templates, blockedTerms} = content;
  writeYaml('pills.yaml', {
    pills: pills.map(({sets, illustrations, ...definition}) => definition),
  });
  writeYaml('blocked-terms.yaml', {directives: blockedTerms});
  writeYaml('templates/introduction.yaml', templates.introduction);
  for (const {id, sets, illustrations} of pills) {
    writeYaml(`questions/${id}.yaml`, {sets});
    for (const [imageKey, svg] of Object.entries(illustrations)) {
      writeFile(`illustrations/${id}/${imageKey}.svg`, svg);
    }
    for (const kind of ['cards', 'guides', 'chapters'] as const) {
      writeYaml(`templates/${kind}/${id}.yaml`, templates.pills[id][kind]);
    }
  }
  for (const kind of ['capsules', 'rainbow'] as const) {
    for (const [group, entries] of Object.entries(templates[kind])) {
      writeYaml(`templates/${kind}/${group}.yaml`, {entries});
    }
  }
  return seed;
}
