export {
  cacheGuideResult,
  getGuideQueryOptions,
  useGuideQuery,
} from './model/guideQuery';
