export {getCurrentCapsuleSummary} from './lib/getCurrentCapsuleSummary';
export {
  cacheCapsule,
  useCachedCapsule,
  useCapsuleHistoryQuery,
} from './model/capsuleQueries';
export {ToyCapsule, type ToyCapsuleState} from './ui/ToyCapsule';
