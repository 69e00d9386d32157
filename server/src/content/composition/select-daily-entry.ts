import {requireValue} from '../require-value.ts';
import type {DailyEntries} from '../seed-content.ts';
import {TRAITS, type Trait} from '../traits.ts';

export const CAPSULE_REPEAT_INTERVAL_DAYS = 180;
export const RAINBOW_REPEAT_INTERVAL_DAYS = 90;

const STRONGEST_TRAIT_COUNT = 3;

/** Returns the first item of each list, then the second of each, and so on. */
function interleaveLists<Item>(lists: readonly Item[][]): Item[] {
  const items: Item[] = [];
  const maxLength = Math.max(...lists.map(list => list.length));
  for (let index = 0; index < maxLength; index++) {
    for (const list of lists) {
      if (index < list.length) {
        items.push(list[index]!);
      }
    }
  }
  return items;
}

/**
 * Selects the next capsule or Rainbow day: the strongest traits in rotation,
 * then the general entries, then the other traits. If every entry is recent,
 * the least recently used one is selected.
 *
 * @param rankedTraits The player's traits, strongest first; empty before any quiz.
 * @param recentEntryIds The entries used within the repeat interval, newest first.
 */
export function selectDailyEntry<Entry extends {id: string}>(
  entries: DailyEntries<Entry>,
  rankedTraits: readonly Trait[],
  recentEntryIds: readonly string[],
): Entry {
  const strongestTraits = rankedTraits.slice(0, STRONGEST_TRAIT_COUNT);
  const otherTraits = TRAITS.filter(trait => !strongestTraits.includes(trait));
  const rotation = [
    ...interleaveLists(strongestTraits.map(trait => entries[trait])),
    ...entries.general,
    ...interleaveLists(otherTraits.map(trait => entries[trait])),
  ];

  const entry =
    rotation.find(({id}) => !recentEntryIds.includes(id)) ??
    rotation.sort(
      (a, b) => recentEntryIds.indexOf(b.id) - recentEntryIds.indexOf(a.id),
    )[0];
  return requireValue(entry, 'daily templates');
}
