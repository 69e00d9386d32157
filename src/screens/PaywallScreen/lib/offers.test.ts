import {createPillProgress} from '../../../../test/fixtures/home';
import {createPurchases} from '../../../../test/fixtures/purchases';
import {
  isOfferUnlocked,
  listProductGroups,
  selectSuggestedPill,
} from './offers';

it.each([
  [{kind: 'pill', pillId: 'love'}, ['pill.love'], true],
  [{kind: 'pill', pillId: 'love'}, ['pill.mind', 'book'], false],
  [{kind: 'chapter', pillId: 'love'}, ['book'], false],
  [{kind: 'chapter', pillId: 'love'}, ['pill.love'], false],
  [{kind: 'chapter', pillId: 'love'}, ['book', 'pill.love'], true],
  [{kind: 'chapter', pillId: 'love'}, ['all_access.monthly'], true],
  [{kind: 'book'}, ['book'], true],
  [{kind: 'book'}, ['pill.love'], false],
  [{kind: 'capsule'}, [], false],
  [{kind: 'capsule'}, ['pill.mind'], true],
  [{kind: 'rainbow'}, ['book'], true],
  [{kind: 'allAccess'}, ['book'], false],
] as const)(
  'offer %j with %j is unlocked: %s',
  (offer, productIds, expected) => {
    const {access} = createPurchases(...productIds);

    expect(isOfferUnlocked(offer, access.current)).toBe(expected);
  },
);

it.each([
  [{kind: 'pill', pillId: 'mind'}, 'pill.mind'],
  [{kind: 'chapter', pillId: 'mind'}, 'book'],
  [{kind: 'book'}, 'book'],
  [{kind: 'capsule'}, 'all_access.yearly'],
  [{kind: 'allAccess'}, 'all_access.yearly'],
] as const)('offer %j lists %s first', (offer, expected) => {
  expect(listProductGroups(offer, 'mind')[0].productIds[0]).toBe(expected);
});

it('suggests a played pill before an unplayed one', () => {
  expect(selectSuggestedPill(createPillProgress(['family']))).toBe('family');
});
