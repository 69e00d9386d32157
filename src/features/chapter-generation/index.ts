export {useChapterRewrite} from './hooks/useChapterRewrite';
export {sendChapterRewrite} from './model/sendChapterRewrite';
export {ChapterProgress} from './ui/ChapterProgress';
