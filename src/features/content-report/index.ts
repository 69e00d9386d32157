export {sendReport} from './model/sendReport';
export {AiSourceLabel} from './ui/AiSourceLabel';
