import type {Capsule, CapsuleUpdate} from '../../../shared/api';
import {useUnsentWrites} from '../../offline-queue';

/** Includes a change that is still queued. */
export function useIsCapsuleDone(capsule: Capsule | null): boolean {
  const queuedWrite = useUnsentWrites<CapsuleUpdate>('capsuleDone').find(
    write => write.resourceId === capsule?.id,
  );

  return queuedWrite?.body.done ?? capsule?.done ?? false;
}
