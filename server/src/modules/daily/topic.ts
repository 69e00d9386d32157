import {getDaysSinceEpoch} from '../../calendar/local-date.ts';
import {
  findChoicesWithTrait,
  rankTraitsAcrossPills,
  selectDailyEntry,
  TRAITS,
  type Choice,
  type DailyEntries,
  type PillId,
  type TopTraits,
  type Trait,
} from '../../content/index.ts';
import type {DailyBasis} from './schemas.ts';

export interface PillResult {
  pillId: PillId;
  traits: TopTraits;
  choices: Choice[];
}

export interface DailyHistory {
  /** The newest result of each played pill. */
  results: PillResult[];
  /** Newest first. */
  recentTemplateIds: string[];
}

interface DailyTopic<Entry> {
  template: Entry;
  /** Null when the template is general, or about a trait that the user never chose. */
  templateBasis: DailyBasis | null;
  /** What the language service writes from. Null only before any quiz. */
  writerBasis: DailyBasis | null;
}

function getCyclicItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Successive values of `rotationIndex` cycle through the pills, then through their choices. */
function selectBasis(
  results: PillResult[],
  trait: Trait,
  rotationIndex: number,
  pillOffset = 0,
): DailyBasis | null {
  const basesByPill = results
    .map(({pillId, choices}) =>
      findChoicesWithTrait(choices, trait).map(({label}) => ({
        pillId,
        trait,
        choiceLabel: label,
      })),
    )
    .filter(bases => bases.length > 0);
  const pillBases =
    getCyclicItem(basesByPill, rotationIndex + pillOffset) ?? [];
  const cycleIndex = Math.floor(rotationIndex / basesByPill.length);
  return getCyclicItem(pillBases, cycleIndex) ?? null;
}

export function selectDailyTopic<Entry extends {id: string}>(
  entries: DailyEntries<Entry>,
  {results, recentTemplateIds}: DailyHistory,
  date: string,
): DailyTopic<Entry> {
  const rankedTraits = rankTraitsAcrossPills(results.map(({traits}) => traits));
  const template = selectDailyEntry(entries, rankedTraits, recentTemplateIds);
  const templateTrait = TRAITS.find(trait => entries[trait].includes(template));
  // Consecutive templates share an index, so the trait's rank offsets the pill.
  const templateBasis =
    templateTrait &&
    selectBasis(
      results,
      templateTrait,
      entries[templateTrait].indexOf(template),
      Math.max(rankedTraits.indexOf(templateTrait), 0),
    );
  if (templateBasis) {
    return {template, templateBasis, writerBasis: templateBasis};
  }

  const dayIndex = getDaysSinceEpoch(date);
  const writerTrait = getCyclicItem(rankedTraits, dayIndex);
  return {
    template,
    templateBasis: null,
    writerBasis: writerTrait
      ? selectBasis(results, writerTrait, dayIndex)
      : null,
  };
}
