import {fireEvent, screen, within} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';

import type {LoadedBook} from '../src/entities/book';
import type {AccessGrant} from '../src/shared/api';
import {advanceTime} from './advanceTime';
import {createTestDevice} from './createTestDevice';
import {createBook} from './fixtures/book';
import {createAccess, createPillProgress} from './fixtures/home';
import {pressButton} from './userActions';

const FULL_GRANT: Partial<AccessGrant> = {
  hasBook: true,
  unlockedPillIds: ['love', 'career'],
};

/** Launches to Home. The server answers with `bookServer.book`. */
export async function launchWithBook(
  book: LoadedBook = createBook(),
  grant = FULL_GRANT,
) {
  const device = createTestDevice({
    pills: createPillProgress(book.chapters.map(chapter => chapter.pillId)),
    access: createAccess(grant),
  });
  // The Jest preset reports a font scale of 2.
  Dimensions.set({window: {...Dimensions.get('window'), fontScale: 1}});
  const bookServer = {book};
  device.server.onGet('/book').reply(() => [200, bookServer.book]);
  device.server
    .onGet(/^\/book\/chapters/)
    .reply(({url}) => [
      200,
      bookServer.book.chapters.find(({id}) => url?.endsWith(id)),
    ]);
  device.server.onPut('/book/reading-state').reply(204);
  await device.launchSignedIn();
  await advanceTime();
  return {device, bookServer};
}

export function openBook() {
  return pressButton(/^Your book,/);
}

/** Stands in for the native text layout, with characters as wide as 0.6 of the font size. */
export async function layOutParagraphs() {
  const listParagraphs = () =>
    screen.queryAllByTestId('measured-paragraph', {
      includeHiddenElements: true,
    });
  while (listParagraphs().length > 0) {
    for (const paragraph of listParagraphs()) {
      const {width, fontSize, lineHeight} = StyleSheet.flatten(
        paragraph.props.style,
      );
      const lineCount = Math.ceil(
        (paragraph.props.children.length * fontSize * 0.6) / width,
      );
      await fireEvent(paragraph, 'layout', {
        nativeEvent: {layout: {height: lineCount * lineHeight}},
      });
    }
  }
}

/** Presses a button that opens the reader, and lays the book out. */
export async function openReader(buttonName: string | RegExp) {
  await pressButton(buttonName);
  await screen.findByRole('button', {name: 'Text size and page'});
  await layOutParagraphs();
}

export function queryCurrentPage() {
  return within(screen.getByTestId('current-page'));
}
