export {ListenControl} from './ui/ListenControl';
