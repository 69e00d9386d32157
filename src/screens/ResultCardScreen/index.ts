export {ResultCardScreen} from './ResultCardScreen';
