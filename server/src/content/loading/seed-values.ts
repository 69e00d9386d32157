import {
  formatLocation,
  type SeedIssue,
  type SeedLocation,
} from './seed-error.ts';

/** A string in a seed file. */
export interface SeedValue extends SeedLocation {
  text: string;
}

function isCollection(node: unknown): node is Record<string, unknown> {
  return typeof node === 'object' && node !== null;
}

/** Names an array item by its id, or else by its position counted from 1. */
function appendKey(
  entry: string,
  parent: unknown,
  key: string,
  child: unknown,
): string {
  if (!Array.isArray(parent)) {
    return entry === '' ? key : `${entry}.${key}`;
  }
  const id = isCollection(child) ? child.id : undefined;
  return `${entry}[${typeof id === 'string' ? id : Number(key) + 1}]`;
}

/** Formats a path within `document`, for example `sets[love-1].title`. */
export function formatEntry(
  document: unknown,
  path: readonly PropertyKey[],
): string {
  let entry = '';
  let node = document;
  for (const key of path.map(String)) {
    const child = isCollection(node) ? node[key] : undefined;
    entry = appendKey(entry, node, key, child);
    node = child;
  }
  return entry;
}

export function listSeedValues(
  file: string,
  node: unknown,
  entry = '',
): SeedValue[] {
  if (typeof node === 'string') {
    return [{file, entry, text: node}];
  }
  if (!isCollection(node)) {
    return [];
  }
  return Object.entries(node).flatMap(([key, child]) =>
    listSeedValues(file, child, appendKey(entry, node, key, child)),
  );
}

/** Tells text that players read from ids, colours, image keys and trait tags. */
export function isProse({entry}: SeedValue): boolean {
  return !/\.(id|colour|imageKey|imageKeyByTrait\.\w+|traits\[\d])$/.test(
    entry,
  );
}

/** Reports each value whose text equals an earlier one, ignoring letter case. */
export function findDuplicates(values: readonly SeedValue[]): SeedIssue[] {
  const firstValueByText = new Map<string, SeedValue>();
  const issues: SeedIssue[] = [];
  for (const value of values) {
    const {file, entry, text} = value;
    const firstValue = firstValueByText.get(text.toLowerCase());
    if (firstValue) {
      issues.push({
        file,
        entry,
        cause: `"${text}" is already used in ${formatLocation(firstValue)}`,
      });
    } else {
      firstValueByText.set(text.toLowerCase(), value);
    }
  }
  return issues;
}
