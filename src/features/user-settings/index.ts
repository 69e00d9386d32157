export {useSetAiConsent, useUpdateUser, useUser} from './hooks/useUser';
export {describeWriter} from './lib/describeWriter';
export {sendSettings} from './model/sendSettings';
export {AiConsentRow} from './ui/AiConsentRow';
export {SentDataSummary} from './ui/SentDataSummary';
