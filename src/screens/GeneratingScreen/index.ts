export {GeneratingScreen} from './GeneratingScreen';
