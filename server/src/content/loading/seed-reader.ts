import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {z} from 'zod';
import {parseYaml} from './parse-yaml.ts';
import type {SeedIssue} from './seed-error.ts';
import {formatEntry, listSeedValues, type SeedValue} from './seed-values.ts';

function describeAbsentValue({input}: {input?: unknown}): string | undefined {
  if (input === undefined) {
    return 'is missing';
  }
  return input === null ? 'is empty' : undefined;
}

/**
 * Reads the files of one seed directory. A failed read adds to `issues` and
 * returns undefined, so that one run reports the mistakes of every file.
 */
export class SeedReader {
  readonly issues: SeedIssue[] = [];
  /** Every string of the valid YAML files read so far. */
  readonly values: SeedValue[] = [];
  private readonly directory: string;

  constructor(directory: string) {
    this.directory = directory;
  }

  readText(file: string): string | undefined {
    const filePath = path.join(this.directory, file);
    if (!existsSync(filePath)) {
      this.issues.push({file, entry: '', cause: 'file is missing'});
      return undefined;
    }
    const bytes = readFileSync(filePath);
    try {
      return new TextDecoder('utf-8', {fatal: true})
        .decode(bytes)
        .replace(/\r\n?/g, '\n');
    } catch {
      this.issues.push({file, entry: '', cause: 'file is not saved as UTF-8'});
      return undefined;
    }
  }

  readYaml<Value>(file: string, schema: z.ZodType<Value>): Value | undefined {
    const source = this.readText(file);
    if (source === undefined) {
      return undefined;
    }

    const yaml = parseYaml(source);
    if ('cause' in yaml) {
      this.issues.push({file, entry: `line ${yaml.line}`, cause: yaml.cause});
      return undefined;
    }

    const result = schema.safeParse(yaml.data, {error: describeAbsentValue});
    for (const issue of result.error?.issues ?? []) {
      this.issues.push({
        file,
        entry: formatEntry(yaml.data, issue.path),
        cause: issue.message,
      });
    }
    this.values.push(...listSeedValues(file, result.data));
    return result.data;
  }
}
