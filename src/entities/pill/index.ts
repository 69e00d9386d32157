export {getIllustrationsQueryOptions} from './model/illustrationsQuery';
export {
  findPill,
  isFreeSet,
  refreshPills,
  SETS_PER_PILL,
  usePillsQuery,
} from './model/pillsQuery';
export {PillEmblem} from './ui/PillEmblem';
export {SceneImage} from './ui/SceneImage';
