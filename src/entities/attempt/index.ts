export {formatTraits} from './lib/formatTraits';
export {
  cacheAttempt,
  getAttemptQueryOptions,
  getExplanationQueryOptions,
  useAttemptHistory,
  useAttemptQuery,
  useExplanationQuery,
} from './model/attemptQueries';
export {ChoiceQuote} from './ui/ChoiceQuote';
export {ReplayComparison} from './ui/ReplayComparison';
export {ResultPage} from './ui/ResultPage';
