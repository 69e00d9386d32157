export {
  getHomeQueryOptions,
  HOME_QUERY_KEY,
  refreshHome,
  useHomeQuery,
} from './model/homeQuery';
