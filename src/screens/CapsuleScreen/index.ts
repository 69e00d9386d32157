export {CapsuleScreen} from './CapsuleScreen';
