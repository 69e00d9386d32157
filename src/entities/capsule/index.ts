export {getCurrentCapsuleSummary} from './lib/getCurrentCapsuleSummary';
export {
  cacheCapsule,
  useCachedCapsule,
  useCapsuleHistory,
} from './model/capsuleQueries';
export {ToyCapsule, type ToyCapsuleState} from './ui/ToyCapsule';
