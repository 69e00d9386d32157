import type {WriteSender} from '../offline-queue';

export const sendCapsuleDone: WriteSender = async () => {};
