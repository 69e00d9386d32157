export {useAudioPrefetch} from './hooks/useAudioPrefetch';
export {ListenControl} from './ui/ListenControl';
