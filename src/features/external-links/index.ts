export {useOpenUrl} from './hooks/useOpenUrl';
export {LegalLinks} from './ui/LegalLinks';
