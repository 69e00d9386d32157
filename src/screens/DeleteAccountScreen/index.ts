export {DeleteAccountScreen} from './DeleteAccountScreen';
