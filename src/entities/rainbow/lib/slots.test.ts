import moment from 'moment';

import {getSlotAt} from './slots';

it.each([
  ['00:00', 'evening'],
  ['04:59', 'evening'],
  ['05:00', 'morning'],
  ['10:59', 'morning'],
  ['11:00', 'midday'],
  ['16:59', 'midday'],
  ['17:00', 'evening'],
])('assigns %s to %s', (time, expectedSlot) => {
  expect(getSlotAt(moment(`2027-01-04T${time}`))).toBe(expectedSlot);
});
