export {ConsentScreen} from './ConsentScreen';
