import {createPurchases} from '../../../../test/fixtures/purchases';
import type {PillId} from '../../../shared/api';
import type {StoreProductId} from '../../../shared/services';
import {describeProduct, describeYearlySaving} from './describeProducts';

function createProduct(productId: StoreProductId, priceAmount = 1) {
  return {
    productId,
    priceAmount,
    displayPrice: `$${priceAmount}`,
    currencyCode: 'USD',
  };
}

function createProgress({
  ownedIds = [] as StoreProductId[],
  completedPillIds = [] as PillId[],
} = {}) {
  return {
    access: createPurchases(...ownedIds).access.current,
    completedPillIds,
  };
}

describe('the book', () => {
  const book = createProduct('book');

  it('makes no chapter readable without a pill', () => {
    const progress = createProgress({completedPillIds: ['love']});

    expect(describeProduct(book, progress)).toBe(
      'Your introduction only, for now. Each chapter also needs its pill.',
    );
  });

  it('names the chapter of each unlocked, completed pill', () => {
    const progress = createProgress({
      ownedIds: ['pill.love', 'pill.career', 'pill.mind'],
      completedPillIds: ['love', 'career', 'mind'],
    });

    expect(describeProduct(book, progress)).toBe(
      'Your introduction and your Love, Career and Mind chapters.',
    );
  });

  it('omits an unlocked pill that has no chapter yet', () => {
    const progress = createProgress({
      ownedIds: ['pill.love', 'pill.career'],
      completedPillIds: ['love'],
    });

    expect(describeProduct(book, progress)).toBe(
      'Your introduction and your Love chapter.',
    );
  });

  it('says when other chapters stay locked', () => {
    const progress = createProgress({
      ownedIds: ['pill.love'],
      completedPillIds: ['love', 'money'],
    });

    expect(describeProduct(book, progress)).toBe(
      'Your introduction and your Love chapter. Others need their pill.',
    );
  });
});

describe('a pill', () => {
  const lovePill = createProduct('pill.love');

  it('makes no chapter readable without the book', () => {
    const progress = createProgress({completedPillIds: ['love']});

    expect(describeProduct(lovePill, progress)).toBe(
      'Sets 2–3 and full guides. Its chapter also needs the book.',
    );
  });

  it('makes its chapter readable for an owner of the book', () => {
    const progress = createProgress({
      ownedIds: ['book'],
      completedPillIds: ['love'],
    });

    expect(describeProduct(lovePill, progress)).toBe(
      'Sets 2–3, full guides and your Love chapter.',
    );
  });

  it('says when its chapter is not written yet', () => {
    const progress = createProgress({ownedIds: ['book']});

    expect(describeProduct(lovePill, progress)).toBe(
      'Sets 2–3, full guides, and its chapter once you finish a set.',
    );
  });
});

describe('the yearly plan', () => {
  const monthly = createProduct('all_access.monthly', 4.99);
  const yearly = createProduct('all_access.yearly', 29.99);

  it('states its price per month', () => {
    expect(describeProduct(yearly, createProgress())).toMatch(
      /2[.,]50.* a month, billed yearly$/,
    );
  });

  it('rounds its saving down', () => {
    expect(describeYearlySaving([monthly, yearly])).toBe('Save 49%');
  });

  it('claims no saving when 12 monthly payments cost less', () => {
    const expensiveYearly = createProduct('all_access.yearly', 59.99);

    expect(describeYearlySaving([monthly, expensiveYearly])).toBeUndefined();
  });

  it('claims no saving when the store has no monthly plan', () => {
    expect(describeYearlySaving([yearly])).toBeUndefined();
  });
});
