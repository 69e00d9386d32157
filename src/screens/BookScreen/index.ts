export {BookScreen} from './BookScreen';
