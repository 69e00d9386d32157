import type {
  PillId,
  QuestionSet,
  SeedContent,
  SeedPill,
} from '../content/index.ts';
import {requireValue} from '../content/require-value.ts';

export interface SetRevision extends QuestionSet {
  revision: number;
}

export interface CatalogPill extends SeedPill {
  /** The latest revision of each set, by set index. */
  sets: SetRevision[];
  /** Every revision of every set. */
  setRevisions: SetRevision[];
}

/** The latest seed, together with the sets and pictures of earlier seeds. */
export interface Catalog extends SeedContent {
  pills: CatalogPill[];
}

interface SetReference {
  pillId: PillId;
  setIndex: number;
  setRevision: number;
}

export function getPill(catalog: Catalog, pillId: PillId): CatalogPill {
  return requireValue(
    catalog.pills.find(pill => pill.id === pillId),
    `pill ${pillId}`,
  );
}

export function findSetRevision(
  catalog: Catalog,
  {pillId, setIndex, setRevision}: SetReference,
): SetRevision | undefined {
  return getPill(catalog, pillId).setRevisions.find(
    set => set.index === setIndex && set.revision === setRevision,
  );
}
