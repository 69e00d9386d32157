/** Without timeouts, a query on a silently broken connection never returns. */
export const POOL_OPTIONS = {
  connectionTimeoutMillis: 5_000,
  query_timeout: 10_000,
};
