import {createAccess} from '../../../../test/fixtures/home';
import {selectAccessGrant} from './selectAccessGrant';

it.each([
  ['2027-02-03T23:59:59Z', true],
  ['2027-02-04T00:00:00Z', false],
])(
  'at %s, a subscription cached until 4 February gives hasAllAccess %s',
  (time, expected) => {
    const access = {
      ...createAccess({hasAllAccess: true}),
      currentUntil: '2027-02-04T00:00:00.000Z',
    };

    expect(selectAccessGrant(access, Date.parse(time)).hasAllAccess).toBe(
      expected,
    );
  },
);

it('keeps a one-time unlock indefinitely', () => {
  const access = createAccess({hasBook: true});

  expect(
    selectAccessGrant(access, Date.parse('2037-01-01T00:00:00Z')).hasBook,
  ).toBe(true);
});
