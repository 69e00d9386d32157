export {SummaryCardScreen} from './SummaryCardScreen';
