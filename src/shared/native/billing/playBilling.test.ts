import {createPlayBilling} from './playBilling';
import type {PlayOffer, PlayPurchase} from './specs/NativePlayBilling';

const bookOffer = {
  productId: 'book',
  basePlanId: null,
  offerId: null,
  offerToken: 'book-offer',
  formattedPrice: '£6.99',
  priceAmountMicros: 6_990_000,
  currencyCode: 'GBP',
};
const yearlyOffer = {
  ...bookOffer,
  productId: 'all_access',
  basePlanId: 'yearly',
  offerToken: 'yearly-offer',
};
const bookPurchase = {
  productId: 'book',
  purchaseToken: 'book-token',
  purchaseState: 1,
  isAcknowledged: false,
  obfuscatedAccountId: 'user-1',
};
const pendingPurchase = {...bookPurchase, purchaseState: 2};

function createNativeError(code: string) {
  return Object.assign(new Error('Play Billing failed'), {code});
}

function filterByType<Item extends {productId: string}>(
  items: Item[],
  productType: string,
) {
  return items.filter(
    ({productId}) =>
      productType === (productId === 'all_access' ? 'subs' : 'inapp'),
  );
}

function createBilling({
  offers = [bookOffer, yearlyOffer],
  owned = [],
}: {offers?: PlayOffer[]; owned?: PlayPurchase[]} = {}) {
  const play = {
    startConnection: jest.fn().mockResolvedValue(undefined),
    queryOffers: async (productType: string) =>
      filterByType(offers, productType),
    queryPurchases: async (productType: string) =>
      filterByType(owned, productType),
    launchBillingFlow: jest.fn(async () => emitUpdate(1)),
    onPurchasesUpdated: jest.fn(),
  };
  function emitUpdate(
    responseCode: number,
    purchases: PlayPurchase[] = [],
  ): void {
    play.onPurchasesUpdated.mock.lastCall[0]({
      responseCode,
      debugMessage: '',
      purchases,
    });
  }
  function stubFlowResult(
    responseCode: number,
    purchases: PlayPurchase[] = [],
  ) {
    play.launchBillingFlow.mockImplementation(async () =>
      emitUpdate(responseCode, purchases),
    );
  }
  const billing = createPlayBilling(play);
  const listener = jest.fn();
  billing.onUpdate(listener);
  return {play, billing, listener, emitUpdate, stubFlowResult};
}

describe('connection', () => {
  it('shares one attempt between parallel calls', async () => {
    const {billing, play} = createBilling();

    await Promise.all([billing.listProducts(), billing.listTransactions()]);

    expect(play.startConnection).toHaveBeenCalledTimes(1);
  });

  it('reconnects on the call after a disconnection', async () => {
    const {billing, play} = createBilling();
    play.startConnection.mockRejectedValueOnce(createNativeError('-1'));

    await expect(billing.listProducts()).rejects.toMatchObject({
      code: 'store_unavailable',
    });
    expect(await billing.listProducts()).toHaveLength(2);
  });
});

describe('listProducts', () => {
  it('lists a base plan as a product', async () => {
    const {billing} = createBilling({offers: [yearlyOffer]});

    expect(await billing.listProducts()).toEqual([
      {
        productId: 'all_access.yearly',
        displayPrice: '£6.99',
        priceAmount: 6.99,
        currencyCode: 'GBP',
      },
    ]);
  });

  it('omits trial offers', async () => {
    const {billing} = createBilling({
      offers: [{...yearlyOffer, offerId: 'trial'}],
    });

    expect(await billing.listProducts()).toEqual([]);
  });
});

describe('buy', () => {
  it('returns the product id and purchase token as the receipt', async () => {
    const {billing, stubFlowResult} = createBilling();
    stubFlowResult(0, [bookPurchase]);

    expect(await billing.buy('book', 'user-1')).toEqual({
      status: 'purchased',
      transaction: {
        transactionId: 'book-token',
        receipt: '{"productId":"book","purchaseToken":"book-token"}',
        accountToken: 'user-1',
        isFinished: false,
      },
    });
  });

  it('passes the offer token and account id', async () => {
    const {billing, play} = createBilling();

    await billing.buy('book', 'user-1');

    expect(play.launchBillingFlow).toHaveBeenCalledWith(
      'book',
      'book-offer',
      'user-1',
      null,
    );
  });

  it('replaces the current plan under its original account id', async () => {
    const {billing, play} = createBilling({
      owned: [
        {
          ...bookPurchase,
          productId: 'all_access',
          purchaseToken: 'monthly-token',
        },
      ],
    });

    await billing.buy('all_access.yearly', 'user-2');

    expect(play.launchBillingFlow).toHaveBeenCalledWith(
      'all_access',
      'yearly-offer',
      'user-1',
      'monthly-token',
    );
  });

  it.each([
    ['pending', 0, [pendingPurchase]],
    ['cancelled', 1, []],
  ])(
    'returns %s without a transaction',
    async (status, responseCode, purchases) => {
      const {billing, stubFlowResult} = createBilling();
      stubFlowResult(responseCode, purchases);

      expect(await billing.buy('book', 'user-1')).toEqual({status});
    },
  );

  it('returns the existing purchase of an already owned product', async () => {
    const {billing, stubFlowResult} = createBilling({owned: [bookPurchase]});
    stubFlowResult(7);

    expect(await billing.buy('book', 'user-1')).toMatchObject({
      transaction: {transactionId: 'book-token'},
    });
  });

  it('rejects when the catalogue is empty', async () => {
    const {billing} = createBilling({offers: []});

    await expect(billing.buy('book', 'user-1')).rejects.toMatchObject({
      code: 'product_unavailable',
    });
  });

  it('can be retried after the sheet fails to open', async () => {
    const {billing, play} = createBilling();
    play.launchBillingFlow.mockRejectedValueOnce(createNativeError('12'));

    await expect(billing.buy('book', 'user-1')).rejects.toMatchObject({
      code: 'network_error',
    });
    expect(await billing.buy('book', 'user-1')).toEqual({status: 'cancelled'});
  });

  it('keeps the first result of a repeated callback', async () => {
    const {billing, play, emitUpdate} = createBilling();
    play.launchBillingFlow.mockImplementation(async () => {
      emitUpdate(0, [bookPurchase]);
      emitUpdate(6);
    });

    expect(await billing.buy('book', 'user-1')).toMatchObject({
      status: 'purchased',
    });
  });

  it('does not take another product’s update as its result', async () => {
    const {billing, play, emitUpdate} = createBilling();
    play.launchBillingFlow.mockImplementation(async () => {
      emitUpdate(0, [{...bookPurchase, productId: 'pill.love'}]);
      emitUpdate(1);
    });

    expect(await billing.buy('book', 'user-1')).toEqual({status: 'cancelled'});
  });
});

describe('a pending purchase', () => {
  it.each([
    ['user-1', ['book']],
    ['user-2', []],
  ])('of user-1 is listed for %s as %j', async (accountToken, expected) => {
    const {billing} = createBilling({owned: [pendingPurchase]});

    expect(await billing.listPendingProductIds(accountToken)).toEqual(expected);
  });

  it('is not restored', async () => {
    const {billing} = createBilling({owned: [pendingPurchase]});

    expect(await billing.restore()).toEqual({
      status: 'restored',
      transactions: [],
    });
  });

  it('reaches onUpdate only once it is paid', () => {
    const {listener, emitUpdate} = createBilling();

    emitUpdate(0, [pendingPurchase]);
    emitUpdate(0, [bookPurchase]);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
