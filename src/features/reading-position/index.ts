import type {WriteSender} from '../offline-queue';

export const sendReadingState: WriteSender = async () => {};
