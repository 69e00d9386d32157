import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {advanceTime} from '../../../test/advanceTime';
import {
  launchWithBook,
  layOutParagraphs,
  openBook,
  openReader,
  queryCurrentPage,
} from '../../../test/bookActions';
import {
  createBody,
  createBook,
  createReadingState,
  UNWRITTEN_FIELDS,
} from '../../../test/fixtures/book';
import {createAccess} from '../../../test/fixtures/home';
import {pressButton, selectChoice} from '../../../test/userActions';

async function openLoveChapter(...options: Parameters<typeof launchWithBook>) {
  const launch = await launchWithBook(...options);
  await openBook();
  await openReader(/^Chapter 1/);
  return launch;
}

/** Turns as a screen reader does. */
async function turnPages(count: number, name = 'Next page') {
  for (let index = 0; index < count; index++) {
    await fireEvent(screen.getByRole('button', {name}), 'accessibilityTap');
    await advanceTime();
  }
}

async function dragPage(startX: number, endX: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('page-pan'), [
      {state: State.BEGAN, x: startX},
      {state: State.ACTIVE, x: endX},
      {state: State.END, x: endX, velocityX: 0},
    ]),
  );
  await advanceTime();
}

function listPageWords(): string[] {
  return queryCurrentPage()
    .getByRole('article')
    .props['aria-label'].split(/\s+/);
}

describe('turning', () => {
  it('opens a chapter at its title page', async () => {
    await openLoveChapter();

    expect(queryCurrentPage().getByText('5 min read')).toBeVisible();
  });

  it.each([
    ['turns forwards on a long drag', 300, 100, '3 of 20'],
    ['turns backwards on a long drag', 20, 220, '1 of 20'],
    ['falls back after a short drag', 300, 270, '2 of 20'],
  ])('%s', async (_, startX, endX, expectedPage) => {
    await openLoveChapter();
    await turnPages(2);

    await dragPage(startX, endX);

    expect(queryCurrentPage().getByText(expectedPage)).toBeVisible();
  });

  it('runs back from a chapter into the introduction', async () => {
    await openLoveChapter();

    await turnPages(1, 'Previous page');

    expect(listPageWords().at(-1)).toBe('introduction120');
  });

  it('gives a screen reader each word once', async () => {
    await openLoveChapter(createBook({body: createBody('love', 1)}));
    await turnPages(1);
    const firstPageWords = listPageWords();

    await turnPages(1);

    expect([...firstPageWords, ...listPageWords()].join(' ')).toBe(
      createBody('love', 1),
    );
  });
});

describe('position', () => {
  it('reopens at the same page after an offline restart', async () => {
    const {device} = await openLoveChapter();
    await device.setOnline(false);
    await turnPages(2);

    await device.restart();
    await openBook();
    await openReader('Continue reading');

    expect(queryCurrentPage().getByText('2 of 20')).toBeVisible();
  });

  it('keeps a page that was still turning when the reader closed', async () => {
    await openLoveChapter();
    await fireEvent(
      screen.getByRole('button', {name: 'Next page'}),
      'accessibilityTap',
    );
    await advanceTime(50);

    await pressButton('Back');
    await openReader('Continue reading');

    expect(queryCurrentPage().getByText('1 of 20')).toBeVisible();
  });

  it('uploads only the last page that was read offline', async () => {
    const {device} = await openLoveChapter();
    await device.setOnline(false);
    await turnPages(2);

    await device.setOnline(true);
    await advanceTime();

    expect(device.getRequestBodies('PUT', '/book/reading-state')).toMatchObject(
      [{page: 2}],
    );
  });

  it('opens at the passage that another phone saved', async () => {
    const position = createBody('love', 18).indexOf('love500') + 1;

    await openLoveChapter({
      ...createBook(),
      readingState: createReadingState({position}),
    });

    expect(listPageWords()).toContain('love500');
  });

  it('returns to the title page when the open chapter is rewritten', async () => {
    const {bookServer} = await launchWithBook(createBook({status: 'pending'}));
    await openBook();
    await pressButton(/^Chapter 1/);
    await openReader('Read it as it is');
    await turnPages(2);

    bookServer.book = createBook({revision: 2, body: createBody('new', 3)});
    await advanceTime();

    expect(queryCurrentPage().getByText('1 min read')).toBeOnTheScreen();
  });
});

describe('text size', () => {
  it('keeps the passage of the last page when the text shrinks', async () => {
    await openLoveChapter(createBook({body: createBody('love', 4)}));
    await turnPages(5);
    const [firstWord] = listPageWords();

    await pressButton('Text size and page');
    await pressButton('Smaller text');
    await pressButton('Smaller text');
    await pressButton('Dismiss');
    await layOutParagraphs();

    expect(queryCurrentPage().getByText('3 of 3')).toBeVisible();
    expect(listPageWords()).toContain(firstWord);
  });

  it('is kept after a restart', async () => {
    const {device} = await openLoveChapter();
    await pressButton('Text size and page');
    await pressButton('Larger text');

    await device.restart();
    await openBook();
    await openReader(/^Chapter 1/);
    await pressButton('Text size and page');

    expect(screen.getByLabelText('Text size 4 of 6')).toBeOnTheScreen();
  });
});

it('shows a dark page on a light phone when it is chosen', async () => {
  await openLoveChapter();
  await pressButton('Text size and page');

  await selectChoice('Dark');
  await pressButton('Dismiss');

  expect(screen.getByTestId('current-page')).toHaveStyle({
    backgroundColor: '#1D1829',
  });
});

describe('chapters without text', () => {
  it('leads from a locked chapter to the Paywall', async () => {
    await openLoveChapter(createBook({status: 'locked', ...UNWRITTEN_FIELDS}), {
      hasBook: true,
    });
    await turnPages(1);

    await pressButton('Unlock Love');

    expect(
      await screen.findByRole('button', {name: 'Restore purchases'}),
    ).toBeVisible();
  });

  it('shows the quick result after a failed generation', async () => {
    const {bookServer, device} = await openLoveChapter(
      createBook({status: 'failed', ...UNWRITTEN_FIELDS}),
    );
    device.server.onPost(/template-result$/).reply(() => {
      bookServer.book = createBook();
      return [200, bookServer.book];
    });
    await turnPages(1);

    await pressButton('Use quick result');
    await advanceTime();
    await layOutParagraphs();

    expect(listPageWords()[0]).toBe('love1');
  });
});

it('leads from the end of an unfinished book to Home', async () => {
  await launchWithBook({
    ...createBook(),
    readingState: createReadingState({
      chapterId: createBook().chapters[1].id,
      position: 1_000_000,
    }),
  });
  await openBook();
  await openReader('Continue reading');

  await pressButton('Choose a pill');

  expect(await screen.findByRole('button', {name: 'Settings'})).toBeVisible();
});

describe('a refund while reading', () => {
  it('locks the chapter of a refunded pill at the next sync', async () => {
    const {device} = await openLoveChapter();
    await turnPages(2);
    device.home.access = createAccess({hasBook: true});

    await device.returnToForeground();
    await advanceTime();

    expect(
      queryCurrentPage().getByText('This chapter is waiting'),
    ).toBeOnTheScreen();
    expect(
      screen.queryAllByText(/love\d/, {includeHiddenElements: true}),
    ).toEqual([]);
  });

  it('replaces the reader with the Paywall when the book is refunded', async () => {
    const {device} = await openLoveChapter();
    device.home.access = createAccess();

    await device.returnToForeground();

    expect(
      await screen.findByRole('button', {name: 'Restore purchases'}),
    ).toBeVisible();
  });

  it('stops the audio of a refunded chapter', async () => {
    const {device} = await openLoveChapter();
    await pressButton('Listen');
    await screen.findByRole('button', {name: 'Pause'});
    device.home.access = createAccess({hasBook: true});

    await device.returnToForeground();
    await advanceTime();

    expect(device.services.audioPlayer.track.release).toHaveBeenCalledTimes(1);
  });
});

it('continues listening in the next readable chapter', async () => {
  const {device} = await launchWithBook(createBook(), {
    hasBook: true,
    unlockedPillIds: ['career'],
  });
  const {audioPlayer} = device.services;
  await openBook();
  await openReader('Listen');
  await screen.findByRole('button', {name: 'Pause'});
  const [endTrack] = audioPlayer.track.play.mock.calls[0];

  await act(async () => endTrack(true));
  await advanceTime();

  expect(audioPlayer.loadTrack).toHaveBeenLastCalledWith(
    expect.stringContaining('audio-chapter-career'),
  );
});

it('downloads the next chapter while the current one plays', async () => {
  const {device} = await openLoveChapter();
  const {audioFiles} = device.services;

  await pressButton('Listen');
  await screen.findByRole('button', {name: 'Pause'});

  expect(audioFiles.downloadFile.mock.calls.map(([{url}]) => url)).toEqual([
    'http://api.test/audio/chapter/love?revision=1',
    'http://api.test/audio/chapter/career?revision=1',
  ]);
});

it('labels a chapter from the language service', async () => {
  await openLoveChapter(createBook({source: 'ai'}));

  expect(screen.getByRole('button', {name: /Written by AI/})).toBeOnTheScreen();
});

it('listens to the section that a running turn opens', async () => {
  const {device} = await openLoveChapter();
  await fireEvent(
    screen.getByRole('button', {name: 'Previous page'}),
    'accessibilityTap',
  );
  await advanceTime(50);

  await pressButton('Listen');
  await screen.findByRole('button', {name: 'Pause'});

  const [{url}] = device.services.audioFiles.downloadFile.mock.calls[0];
  expect(url).toContain('/audio/introduction/');
});
