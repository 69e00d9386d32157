export {SignInCodeScreen} from './SignInCodeScreen';
