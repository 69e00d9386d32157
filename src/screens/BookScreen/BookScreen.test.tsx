import {screen} from '@testing-library/react-native';

import {advanceTime} from '../../../test/advanceTime';
import {launchWithBook, openBook} from '../../../test/bookActions';
import {
  createBook,
  createReadingState,
  UNWRITTEN_FIELDS,
} from '../../../test/fixtures/book';
import {createAccess} from '../../../test/fixtures/home';
import {pressButton} from '../../../test/userActions';

it('counts the chapters on Home', async () => {
  await launchWithBook();

  expect(screen.getByText('2 of 8 chapters')).toBeVisible();
});

it('invites a first pill when there is no chapter', async () => {
  await launchWithBook({introduction: null, chapters: [], readingState: null});

  await openBook();

  expect(
    screen.getByText('Finish a pill to write your first chapter.'),
  ).toBeVisible();
});

it('lists the introduction, then the chapters in order', async () => {
  await launchWithBook();

  await openBook();

  expect(
    screen
      .getAllByText(/^(Introduction|Chapter \d)/)
      .map(text => text.props.children),
  ).toEqual(['Introduction', 'Chapter 1 · Love', 'Chapter 2 · Career']);
});

it.each([
  ['Being written…', {status: 'pending', ...UNWRITTEN_FIELDS}],
  ['Not written yet · try again', {status: 'failed', ...UNWRITTEN_FIELDS}],
  ['Being rewritten…', {status: 'pending'}],
  ['Not rewritten yet · try again', {status: 'failed'}],
] as const)('describes a chapter as “%s”', async (expectedText, chapter) => {
  await launchWithBook(createBook(chapter));

  await openBook();

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('shows the page that was read last', async () => {
  await launchWithBook({
    ...createBook(),
    readingState: createReadingState({page: 2}),
  });

  await openBook();

  expect(screen.getByText('Page 2 of 6')).toBeVisible();
});

it('opens offline without having been opened before', async () => {
  const {device} = await launchWithBook();
  await device.setOnline(false);
  await device.restart();

  await openBook();

  expect(screen.getByText('The Lamp Left On')).toBeVisible();
});

it('downloads each chapter once', async () => {
  const {device} = await launchWithBook();

  await device.restart();
  await advanceTime();

  expect(device.getRequestBodies('GET', '/book')).toHaveLength(2);
  expect(device.getRequestBodies('GET', /chapters/)).toHaveLength(2);
});

describe('locks', () => {
  it('leads from a locked book to the Paywall', async () => {
    await launchWithBook(createBook(), {});
    await openBook();

    await pressButton('Unlock the book');

    expect(
      await screen.findByRole('button', {name: 'Restore purchases'}),
    ).toBeVisible();
  });

  it('locks offline once the subscription has lapsed', async () => {
    const {device} = await launchWithBook();
    device.home.access.currentUntil = new Date(
      Date.now() + 60_000,
    ).toISOString();
    await device.returnToForeground();
    await advanceTime();
    await device.setOnline(false);
    await advanceTime(120_000);

    await openBook();

    expect(screen.getByRole('button', {name: 'Unlock the book'})).toBeVisible();
  });

  it('names the pill that a locked chapter needs', async () => {
    await launchWithBook(createBook(), {hasBook: true});

    await openBook();

    expect(screen.getByText('Comes with the Love pill')).toBeVisible();
  });

  it('fetches a chapter once its pill is unlocked', async () => {
    const {bookServer, device} = await launchWithBook(
      createBook({status: 'locked', ...UNWRITTEN_FIELDS}),
      {hasBook: true},
    );
    await openBook();
    bookServer.book = createBook();
    device.home.access = createAccess({
      hasBook: true,
      unlockedPillIds: ['love'],
    });

    await device.returnToForeground();

    expect(await screen.findByText('5 min read')).toBeVisible();
  });
});

describe('rewrite', () => {
  async function openRewriteOffer() {
    const {device} = await launchWithBook(createBook({isRewriteOffered: true}));
    device.server
      .onPost(/rewrite$/)
      .reply(200, createBook({title: 'One More Question', revision: 2}));
    await openBook();
    await pressButton(/rewrite\?$/);
    return device;
  }

  it('replaces the chapter after confirmation', async () => {
    await openRewriteOffer();

    await pressButton('Rewrite chapter');

    expect(
      await screen.findByText(
        '“One More Question” takes in your latest choices.',
      ),
    ).toBeOnTheScreen();
  });

  it('keeps the offer when it is declined', async () => {
    await openRewriteOffer();

    await pressButton('Read it as it is');
    await advanceTime();
    await pressButton('Back');

    expect(await screen.findByText('New set played · rewrite?')).toBeVisible();
  });

  it('sends a confirmation that was given offline on reconnection', async () => {
    const device = await openRewriteOffer();
    await device.setOnline(false);
    await pressButton('Rewrite chapter');

    await device.setOnline(true);
    await advanceTime();

    expect(device.getRequestBodies('POST', /rewrite$/)).toHaveLength(1);
  });
});
