import {useCachedCapsule} from '../../../entities/capsule';
import type {CapsuleUpdate} from '../../../shared/api';
import {useUnsentWrites} from '../../offline-queue';

/** Reads the queue and the cache in one render, so the value holds while a write moves between them. */
export function useIsCapsuleDone(capsuleId: string | undefined): boolean {
  const capsule = useCachedCapsule(capsuleId);
  const queuedWrite = useUnsentWrites<CapsuleUpdate>('capsuleDone').find(
    write => write.resourceId === capsuleId,
  );

  return queuedWrite?.body.done ?? capsule?.done ?? false;
}
