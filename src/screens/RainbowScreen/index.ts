export {RainbowScreen} from './RainbowScreen';
