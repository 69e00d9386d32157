export {PillDetailScreen} from './PillDetailScreen';
