export {App} from './App';
