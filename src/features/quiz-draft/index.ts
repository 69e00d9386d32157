export {useDraftEditor} from './hooks/useDraftEditor';
export {useHasDrafts, usePillDrafts} from './hooks/useDrafts';
export {useUnfinishedAttempts} from './hooks/useUnfinishedAttempts';
export {createDraft, zDraft, type Draft} from './model/draft';
export {draftsSlice} from './model/draftsSlice';
export {sendAttempt} from './model/sendAttempt';
