export {GenerationProgress} from './ui/GenerationProgress';
export {GenerationWait} from './ui/GenerationWait';
