export {CapsuleHistoryScreen} from './CapsuleHistoryScreen';
