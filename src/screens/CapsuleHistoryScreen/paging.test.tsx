import {fireEvent, screen} from '@testing-library/react-native';
import moment from 'moment';

import {advanceTime} from '../../../test/advanceTime';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/createTestDevice';
import {
  createCapsule,
  createCapsuleSummary,
} from '../../../test/fixtures/daily';
import {createErrorBody} from '../../../test/fixtures/errors';
import {storeQuery} from '../../../test/storeQuery';
import {pressButton} from '../../../test/userActions';
import type {Capsule} from '../../shared/api';

/** Small, so that the five rows of the list's first render span several pages. */
const PAGE_SIZE = 2;
const FIRST_INSIGHTS = [0, 1, 2, 3, 4].map(index => `Insight ${index}`);
const OFFLINE_TITLE = 'You’re offline';

/** Returns "Insight 0" for today, "Insight 1" for yesterday, and so on. */
function createCapsules(count: number) {
  return Array.from({length: count}, (_, index) =>
    createCapsule({
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      date: moment().subtract(index, 'days').format('YYYY-MM-DD'),
      insight: `Insight ${index}`,
    }),
  );
}

function selectPage(capsules: Capsule[], cursor: string | null = null) {
  const remaining = capsules.filter(({date}) => !cursor || date < cursor);
  return {
    capsules: remaining.slice(0, PAGE_SIZE),
    nextCursor:
      remaining.length > PAGE_SIZE ? remaining[PAGE_SIZE - 1].date : null,
  };
}

function storePages(
  device: TestDevice,
  capsules: Capsule[],
  pageCount: number,
) {
  const pageParams = Array.from(
    {length: pageCount},
    (_, index) => capsules[index * PAGE_SIZE - 1]?.date ?? null,
  );
  return storeQuery(device, ['capsuleHistory'], {
    pages: pageParams.map(cursor => selectPage(capsules, cursor)),
    pageParams,
  });
}

function mockPages({server}: TestDevice, capsules: Capsule[]) {
  server
    .onGet('/capsules')
    .reply(({params}) => [200, selectPage(capsules, params.cursor)]);
}

/** The server has 50 capsules. */
function createDeviceWithCapsules() {
  const capsules = createCapsules(50);
  const device = createTestDevice({
    capsule: createCapsuleSummary({state: 'opened', today: capsules[0]}),
  });
  mockPages(device, capsules);
  return {device, capsules};
}

async function openHistory() {
  await pressButton(/^Today’s capsule/);
  await pressButton('Past capsules');
  await advanceTime();
}

async function reopenHistoryOffline(device: TestDevice) {
  await device.setOnline(false);
  await device.restart();
  await openHistory();
}

/** Stands in for the native layout, which reports the visible rows. */
async function scrollToRow(index: number) {
  await fireEvent(screen.getByText('Insight 0'), 'viewableItemsChanged', {
    viewableItems: [{index}],
  });
  await advanceTime();
}

function listInsights() {
  return screen.getAllByText(/^Insight/).map(text => text.props.children);
}

function listRequestedCursors({server}: TestDevice) {
  return server.history.get
    .filter(({url}) => url === '/capsules')
    .map(({params}) => params.cursor);
}

it('refetches only the first of many cached pages', async () => {
  const {device, capsules} = createDeviceWithCapsules();
  await storePages(device, capsules, 25);
  await device.launchSignedIn();

  await openHistory();

  expect(listRequestedCursors(device)).toEqual([undefined]);
});

it('fetches ten rows beyond the last visible one', async () => {
  const {device, capsules} = createDeviceWithCapsules();
  await storePages(device, capsules, 25);
  await device.launchSignedIn();
  await openHistory();

  await scrollToRow(3);

  expect(listRequestedCursors(device)).toHaveLength((4 + 10) / PAGE_SIZE);
});

it('starts at the first page again when it is reopened', async () => {
  const {device} = createDeviceWithCapsules();
  await device.launchSignedIn();
  await openHistory();
  await scrollToRow(1);
  await pressButton('Back');
  await advanceTime();
  device.server.resetHistory();

  await pressButton('Past capsules');
  await advanceTime();

  expect(listRequestedCursors(device)).toEqual([undefined]);
});

it('keeps the pages that it did not refetch for offline reading', async () => {
  const {device, capsules} = createDeviceWithCapsules();
  await storePages(device, capsules, 25);
  await device.launchSignedIn();
  await openHistory();

  await reopenHistoryOffline(device);

  expect(listInsights()).toEqual(FIRST_INSIGHTS);
  expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
});

it('says that older capsules need a connection', async () => {
  const {device} = createDeviceWithCapsules();
  await device.launchSignedIn();
  await openHistory();

  await reopenHistoryOffline(device);

  expect(screen.getByText(OFFLINE_TITLE)).toBeVisible();
});

it('inserts several pages of newer capsules in order', async () => {
  const {device, capsules} = createDeviceWithCapsules();
  await storePages(device, capsules.slice(3), 2);
  await device.launchSignedIn();
  await openHistory();

  await scrollToRow(0);

  expect(listInsights().slice(0, 5)).toEqual(FIRST_INSIGHTS);
});

it('shows a Done mark from another phone on a later page', async () => {
  const {device, capsules} = createDeviceWithCapsules();
  await storePages(device, capsules, 25);
  capsules[4].done = true;
  await device.launchSignedIn();
  await openHistory();

  await scrollToRow(4);

  expect(screen.getAllByRole('checkbox')[4]).toBeChecked();
});

it('keeps a Done mark when an older page arrives after it', async () => {
  const {device, capsules} = createDeviceWithCapsules();
  device.server.onPatch(`/capsules/${capsules[1].id}`).reply(() => {
    capsules[1] = {...capsules[1], done: true};
    return [200, capsules[1]];
  });
  await storePages(device, capsules, 1);
  await device.launchSignedIn();
  const releasePage = device.deferNextResponse('/capsules');
  await openHistory();
  await fireEvent.press(screen.getAllByRole('checkbox')[1]);
  await advanceTime();

  await releasePage();

  expect(screen.getAllByRole('checkbox')[1]).toBeChecked();
});

it('continues after a failed page is retried', async () => {
  const {device, capsules} = createDeviceWithCapsules();
  await device.launchSignedIn();
  await openHistory();
  device.server
    .onGet('/capsules')
    .reply(503, createErrorBody('service_unavailable'));
  await scrollToRow(1);
  await advanceTime(10_000);
  mockPages(device, capsules);

  await pressButton('Retry');

  expect(await screen.findByText('Insight 2')).toBeVisible();
});

it('says offline that capsules are missing between the first page and the cached ones', async () => {
  const {device, capsules} = createDeviceWithCapsules();
  await storePages(device, capsules.slice(48), 1);
  await device.launchSignedIn();
  await openHistory();

  await reopenHistoryOffline(device);

  expect(screen.getByText(OFFLINE_TITLE)).toBeVisible();
});
