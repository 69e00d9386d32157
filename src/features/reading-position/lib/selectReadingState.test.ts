import {createReadingState} from '../../../../test/fixtures/book';
import {selectLatestState} from './selectReadingState';

const earlierState = createReadingState({
  page: 5,
  readAt: '2027-01-09T09:00:00Z',
});
const laterState = createReadingState({
  page: 2,
  readAt: '2027-01-09T10:00:00Z',
});

it('prefers this phone’s state when it was read later', () => {
  expect(selectLatestState(laterState, earlierState)?.page).toBe(2);
});

it('prefers the server’s state when it was read later', () => {
  expect(selectLatestState(earlierState, laterState)?.page).toBe(2);
});
