export {useAccess, useIsPillUnlocked} from './model/useAccess';
export {PaywallRedirect} from './ui/PaywallRedirect';
