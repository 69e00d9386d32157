export {ResultHistoryScreen} from './ResultHistoryScreen';
