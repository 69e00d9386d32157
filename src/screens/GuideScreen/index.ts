export {GuideScreen} from './GuideScreen';
