export {ReaderScreen} from './ReaderScreen';
