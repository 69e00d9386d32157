import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {Hono} from 'hono';
import {bearerAuth} from 'hono/bearer-auth';
import {jwtVerify, SignJWT} from 'jose';
import {startLocalServer} from './local-server.ts';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.octavo/purchases';
const ACCESS_TOKEN = 'test-access-token';

const serviceAccountKeys = generateKeyPairSync('rsa', {modulusLength: 2048});
const pushKeys = generateKeyPairSync('rsa', {modulusLength: 2048});

export const GOOGLE_PLAY_ENV = {
  GOOGLE_PLAY_PACKAGE_NAME: 'app.octavo',
  GOOGLE_PLAY_SERVICE_ACCOUNT_EMAIL: 'api@example.com',
  GOOGLE_PLAY_PRIVATE_KEY: serviceAccountKeys.privateKey
    .export({type: 'pkcs8', format: 'pem'})
    .toString(),
  GOOGLE_PLAY_PUSH_AUDIENCE: 'test-audience',
  GOOGLE_PLAY_PUSH_SERVICE_ACCOUNT_EMAIL: 'push@example.com',
};

/** A stand-in for Google's token endpoint, signing keys and Play Developer API, written from their documentation. */
export class GooglePlayServer {
  endpoints = {apiOrigin: '', tokenUrl: '', jwksUrl: ''};
  /** When set, every Play Developer API request is answered with this HTTP status. */
  failureStatus: 403 | 429 | 500 | null = null;
  isAcknowledgementFailing = false;
  tokenRequestCount = 0;
  readonly acknowledgedPaths: string[] = [];
  readonly voidedPurchases: {purchaseToken: string; orderId: string}[] = [];
  private readonly purchasesByPath = new Map<string, object>();

  async start() {
    const origin = await startLocalServer(
      this.createOAuthApp().route(PURCHASES_PATH, this.createPurchasesApp()),
    );
    this.endpoints = {
      apiOrigin: origin,
      tokenUrl: `${origin}/token`,
      jwksUrl: `${origin}/certs`,
    };
    return this;
  }

  /** Sets the store's current state of a one-time purchase and returns its receipt. */
  setProduct(
    {
      purchaseToken = 'token-1',
      productId = 'book',
      purchaseState = 'PURCHASED',
      accountId,
    }: Record<string, string> = {},
    overrides = {},
  ) {
    this.purchasesByPath.set(`productsv2/${purchaseToken}`, {
      purchaseStateContext: {purchaseState},
      productLineItem: [{productId}],
      orderId: 'GPA.1',
      obfuscatedExternalAccountId: accountId,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      ...overrides,
    });
    return JSON.stringify({productId, purchaseToken});
  }

  /** Sets the store's current state of a subscription and returns its receipt. */
  setSubscription(
    {
      purchaseToken = 'token-1',
      basePlanId = 'monthly',
      state = 'ACTIVE',
      expiryTime = '2027-02-01T00:00:00Z',
      orderId = 'GPA.1',
      accountId,
    }: Record<string, string> = {},
    overrides = {},
  ) {
    this.purchasesByPath.set(`subscriptionsv2/${purchaseToken}`, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      lineItems: [
        {
          productId: 'all_access',
          offerDetails: {basePlanId},
          expiryTime,
          latestSuccessfulOrderId: orderId,
        },
      ],
      externalAccountIdentifiers: accountId && {
        obfuscatedExternalAccountId: accountId,
      },
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      ...overrides,
    });
    return JSON.stringify({productId: 'all_access', purchaseToken});
  }

  async createNotification(
    event: object,
    claims = {},
    signingKey = pushKeys.privateKey,
  ) {
    const token = await new SignJWT({
      iss: 'https://accounts.google.com',
      aud: 'test-audience',
      exp: Math.floor(Date.now() / 1000) + 3600,
      email: 'push@example.com',
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({alg: 'RS256', kid: 'push-key'})
      .sign(signingKey);
    const data = Buffer.from(
      JSON.stringify({packageName: 'app.octavo', ...event}),
    ).toString('base64');
    return {
      authorization: `Bearer ${token}`,
      body: {message: {messageId: randomUUID(), data}},
    };
  }

  private createOAuthApp() {
    const app = new Hono();
    app.get('/certs', context =>
      context.json({
        keys: [
          {...pushKeys.publicKey.export({format: 'jwk'}), kid: 'push-key'},
        ],
      }),
    );
    app.post('/token', async context => {
      this.tokenRequestCount += 1;
      const form = await context.req.parseBody<{
        assertion: string;
        grant_type: string;
      }>();
      const {payload} = await jwtVerify(
        form.assertion,
        serviceAccountKeys.publicKey,
        {
          issuer: 'api@example.com',
          audience: this.endpoints.tokenUrl,
          requiredClaims: ['iat', 'exp'],
        },
      );
      if (
        form.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
        payload.scope !== 'https://www.googleapis.com/auth/androidpublisher'
      ) {
        return context.json({error: 'invalid_grant'}, 400);
      }
      return context.json({access_token: ACCESS_TOKEN, expires_in: 3600});
    });
    return app;
  }

  private createPurchasesApp() {
    const app = new Hono();
    app.use(bearerAuth({token: ACCESS_TOKEN}));
    app.use(async (context, next) =>
      this.failureStatus ? context.body(null, this.failureStatus) : next(),
    );

    app.get('/:resource/tokens/:token', context => {
      const {resource, token} = context.req.param();
      const purchase = this.purchasesByPath.get(`${resource}/${token}`);
      return purchase
        ? context.json(purchase)
        : context.json({error: {message: 'Invalid Value'}}, 400);
    });

    app.post(
      '/:resource/:productId/tokens/:action{.+:acknowledge}',
      context => {
        if (this.isAcknowledgementFailing) {
          return context.body(null, 503);
        }
        const {resource, productId, action} = context.req.param();
        const token = action.replace(':acknowledge', '');
        const path = `${resource}v2/${token}`;
        this.purchasesByPath.set(path, {
          ...this.purchasesByPath.get(path),
          acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
        });
        this.acknowledgedPaths.push(`${resource}/${productId}/tokens/${token}`);
        return context.body(null, 204);
      },
    );

    // A page holds one order, to exercise pagination. Without type=1, subscriptions are omitted.
    app.get('/voidedpurchases', context => {
      const orders = this.voidedPurchases.filter(
        ({purchaseToken}) =>
          context.req.query('type') === '1' ||
          !this.purchasesByPath.has(`subscriptionsv2/${purchaseToken}`),
      );
      const index = Number(context.req.query('token') ?? 0);
      return context.json({
        voidedPurchases: orders[index] && [orders[index]],
        tokenPagination: orders[index + 1] && {
          nextPageToken: String(index + 1),
        },
      });
    });
    return app;
  }
}
