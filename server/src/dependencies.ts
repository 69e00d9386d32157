import type {PgBoss} from 'pg-boss';
import type {Logger} from 'pino';
import type {CatalogCache} from './catalog/catalog-cache.ts';
import type {Clock} from './clock.ts';
import type {Database} from './db/database.ts';
import type {LanguageService} from './generation/language-service.ts';
import type {RateLimiters} from './http/rate-limits.ts';
import type {Mailer} from './mail/mailer.ts';
import type {AudioStore} from './modules/audio/audio-store.ts';
import type {ReceiptVerifiers} from './modules/purchases/receipt-verifier.ts';

/** What an entry point builds and passes to createApp and startWorkers. */
export interface Dependencies {
  authSecret: string;
  trustedProxyCount: number;
  clock: Clock;
  logger: Logger;
  database: Database;
  catalogCache: CatalogCache;
  jobQueue: PgBoss;
  rateLimiters: RateLimiters;
  mailer: Mailer;
  audioStore: AudioStore;
  receiptVerifiers: ReceiptVerifiers;
  /** Null when none is configured; all content then comes from templates. */
  languageService: LanguageService | null;
}
