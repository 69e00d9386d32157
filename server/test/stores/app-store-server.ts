import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {Hono} from 'hono';
import {jwtVerify} from 'jose';
import {createCertificateChain, signWithChain} from './certificate-chain.ts';
import {startLocalServer} from './local-server.ts';

const chain = await createCertificateChain();
const apiKeys = generateKeyPairSync('ec', {namedCurve: 'P-256'});

export const APP_STORE_ENV = {
  APP_STORE_BUNDLE_ID: 'app.octavo',
  APP_STORE_APP_ID: '1234567890',
  APP_STORE_ISSUER_ID: 'test-issuer',
  APP_STORE_KEY_ID: 'TESTKEY123',
  APP_STORE_PRIVATE_KEY: apiKeys.privateKey
    .export({type: 'pkcs8', format: 'pem'})
    .toString(),
  APP_STORE_ROOT_CERTIFICATE: chain.root.toString('pem'),
};

const TRANSACTION_DEFAULTS = {
  transactionId: '1000',
  originalTransactionId: '1000',
  bundleId: 'app.octavo',
  productId: 'book',
  environment: 'Production',
  purchaseDate: Date.parse('2027-01-01T00:00:00Z'),
  signedDate: Date.parse('2027-01-01T00:00:00Z'),
};

type Transaction = typeof TRANSACTION_DEFAULTS & {
  appAccountToken?: string;
  expiresDate?: number;
  revocationDate?: number;
};

interface Renewal {
  status: number;
  gracePeriodExpiresDate?: number;
}

/** A stand-in for the App Store Server API, written from its documentation. */
export class AppStoreServer {
  origins = {production: '', sandbox: ''};
  /** When set, every request is answered with this HTTP status. */
  failureStatus: 401 | 429 | 500 | null = null;
  private readonly records = new Map<
    string,
    {transaction: Transaction; renewal: Renewal}
  >();

  async start() {
    this.origins = {
      production: await startLocalServer(this.createApp('Production')),
      sandbox: await startLocalServer(this.createApp('Sandbox')),
    };
    return this;
  }

  /** Sets the store's current state of a transaction and returns it as a receipt. */
  setTransaction(
    overrides: Partial<Transaction> = {},
    renewal: Renewal = {status: 1},
  ) {
    const transaction = {...TRANSACTION_DEFAULTS, ...overrides};
    this.records.set(transaction.transactionId, {transaction, renewal});
    return this.signTransaction(transaction);
  }

  getAppAccountToken(transactionId: string) {
    return this.records.get(transactionId)?.transaction.appAccountToken;
  }

  signTransaction(overrides: Partial<Transaction> = {}, signingChain = chain) {
    return signWithChain({...TRANSACTION_DEFAULTS, ...overrides}, signingChain);
  }

  async createNotification(
    notificationType: string,
    data?: object,
    signingChain = chain,
  ) {
    const payload = {
      notificationType,
      notificationUUID: randomUUID(),
      signedDate: TRANSACTION_DEFAULTS.signedDate,
      data: data && {
        bundleId: 'app.octavo',
        appAppleId: 1234567890,
        environment: 'Production',
        ...data,
      },
    };
    return {body: {signedPayload: await signWithChain(payload, signingChain)}};
  }

  private createApp(environment: string) {
    const listRecords = () =>
      [...this.records.values()].filter(
        ({transaction}) => transaction.environment === environment,
      );
    const findRecord = (id: string) =>
      listRecords().findLast(
        ({transaction}) => transaction.originalTransactionId === id,
      );
    const app = new Hono();
    app.notFound(context => context.json({errorCode: 4040010}, 404));

    app.use(async (context, next) => {
      if (this.failureStatus) {
        return context.body(null, this.failureStatus);
      }
      return (await isAuthorized(context.req.header('Authorization')))
        ? next()
        : context.body(null, 401);
    });

    app.get('/inApps/v1/subscriptions/:id', async context => {
      const record = findRecord(context.req.param('id'));
      if (!record) {
        return context.notFound();
      }
      const {originalTransactionId, signedDate} = record.transaction;
      const {status, gracePeriodExpiresDate} = record.renewal;
      const lastTransaction = {
        originalTransactionId,
        status,
        signedTransactionInfo: await this.signTransaction(record.transaction),
        signedRenewalInfo: await signWithChain(
          {signedDate, gracePeriodExpiresDate},
          chain,
        ),
      };
      return context.json({data: [{lastTransactions: [lastTransaction]}]});
    });

    // All transactions belong to one customer. A page holds one, to exercise pagination.
    app.get('/inApps/v2/history/:id', async context => {
      if (!findRecord(context.req.param('id'))) {
        return context.notFound();
      }
      const records = listRecords();
      const index = Number(context.req.query('revision') ?? 0);
      return context.json({
        signedTransactions: [
          await this.signTransaction(records[index]?.transaction),
        ],
        hasMore: index + 1 < records.length,
        revision: String(index + 1),
      });
    });

    app.put('/inApps/v1/transactions/:id/appAccountToken', async context => {
      const record = findRecord(context.req.param('id'));
      if (!record) {
        return context.notFound();
      }
      record.transaction.appAccountToken = (
        await context.req.json<{appAccountToken: string}>()
      ).appAccountToken;
      return context.body(null, 200);
    });
    return app;
  }
}

function isAuthorized(authorization = '') {
  return jwtVerify(authorization.replace('Bearer ', ''), apiKeys.publicKey, {
    typ: 'JWT',
    issuer: 'test-issuer',
    audience: 'appstoreconnect-v1',
    requiredClaims: ['iat', 'exp'],
  }).then(
    ({payload, protectedHeader}) =>
      payload.bid === 'app.octavo' && protectedHeader.kid === 'TESTKEY123',
    () => false,
  );
}
