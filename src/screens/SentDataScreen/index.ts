export {SentDataScreen} from './SentDataScreen';
