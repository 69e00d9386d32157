export {i18n} from './i18n/i18n';
export {GENERATION_POLL_INTERVAL_MS} from './polling';
