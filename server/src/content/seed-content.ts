import type {PillId} from './pills.ts';
import type {PillDefinition} from './schemas/pill-schemas.ts';
import type {QuestionSet} from './schemas/question-schemas.ts';
import type {
  CapsuleEntry,
  CardTemplates,
  ChapterTemplates,
  GuideTemplates,
  IntroductionTemplates,
  RainbowEntry,
} from './schemas/template-schemas.ts';
import type {Trait} from './traits.ts';

export interface SeedPill extends PillDefinition {
  sets: QuestionSet[];
  /** SVG text by imageKey. */
  illustrations: Record<string, string>;
}

export interface PillTemplates {
  cards: CardTemplates;
  guides: GuideTemplates;
  chapters: ChapterTemplates;
}

export type DailyEntries<Entry> = Record<Trait | 'general', Entry[]>;

export interface Templates {
  pills: Record<PillId, PillTemplates>;
  introduction: IntroductionTemplates;
  capsules: DailyEntries<CapsuleEntry>;
  rainbow: DailyEntries<RainbowEntry>;
}

/** Everything in a seed directory, as a JSON-serialisable object. */
export interface SeedContent {
  /** Sorted by `order`. */
  pills: SeedPill[];
  templates: Templates;
  blockedTerms: string[];
}
