export {i18n} from './i18n/i18n';
export {
  BACKGROUND_POLL_INTERVAL_MS,
  GENERATION_POLL_INTERVAL_MS,
} from './polling';
