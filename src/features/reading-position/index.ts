export {useReadingState, useSaveReadingState} from './hooks/useReadingState';
export {getLastSectionId, selectSectionState} from './lib/selectReadingState';
export {sendReadingState} from './model/sendReadingState';
