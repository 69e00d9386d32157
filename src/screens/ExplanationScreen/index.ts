export {ExplanationScreen} from './ExplanationScreen';
