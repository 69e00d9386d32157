export {cacheGuideResult, useGuideQuery} from './model/guideQuery';
