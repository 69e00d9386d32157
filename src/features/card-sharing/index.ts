export {useStoryScale} from './model/storyLayout';
export {ShareStoryButton} from './ui/ShareStoryButton';
export {StoryFrame} from './ui/StoryFrame';
export {StoryPreview} from './ui/StoryPreview';
export {StoryText} from './ui/StoryText';
