import {createHash} from 'node:crypto';
import type {Context} from 'hono';
import type {Catalog} from '../../catalog/catalog.ts';

export interface CachedJson {
  body: Buffer<ArrayBuffer>;
  etag: string;
}

const cachesByCatalog = new WeakMap<Catalog, Map<string, CachedJson>>();

/** Serializes and hashes each variant of a large response once per catalog. */
export function getCachedJson(
  catalog: Catalog,
  key: string,
  buildValue: () => object,
): CachedJson {
  const cache = cachesByCatalog.get(catalog) ?? new Map<string, CachedJson>();
  let entry = cache.get(key);
  if (!entry) {
    const body = Buffer.from(JSON.stringify(buildValue()));
    entry = {
      body,
      etag: `"${createHash('sha256').update(body).digest('base64url')}"`,
    };
    cachesByCatalog.set(catalog, cache.set(key, entry));
  }
  return entry;
}

export function sendCachedJson(
  context: Context,
  {body, etag}: CachedJson,
): Response {
  context.header('ETag', etag);
  context.header('Cache-Control', 'private, no-cache');
  if (context.req.header('If-None-Match')?.includes(etag)) {
    return context.body(null, 304);
  }
  return context.body(body, 200, {'Content-Type': 'application/json'});
}
