import {act, render} from '@testing-library/react-native';
import {Profiler} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView, State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {i18n} from '../../../shared/config';
import {PageCurl} from './PageCurl';

/** The current page stays at 1, as when React has yet to render a reported change. */
async function renderPageCurl() {
  jest.useFakeTimers();
  const handlers = {onRender: jest.fn(), onPageChange: jest.fn()};
  await render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <Profiler id="pages" onRender={handlers.onRender}>
          <PageCurl
            size={{width: 400, height: 800}}
            pageIds={[1, 2, 10]}
            currentPageId={1}
            edgeInsets={{top: 0, bottom: 0}}
            renderPage={() => null}
            onPageChange={handlers.onPageChange}
          />
        </Profiler>
      </I18nextProvider>
    </GestureHandlerRootView>,
  );
  handlers.onRender.mockClear();
  return handlers;
}

function swipeToNextPage() {
  return act(async () => {
    fireGestureHandler(getByGestureTestId('page-pan'), [
      {state: State.BEGAN, x: 380},
      {state: State.ACTIVE, x: 360},
      {state: State.ACTIVE, x: 100},
      {state: State.END, x: 100},
    ]);
    await jest.advanceTimersByTimeAsync(50);
  });
}

it('turns a page without a React render', async () => {
  const {onPageChange, onRender} = await renderPageCurl();

  await swipeToNextPage();

  expect(onPageChange).toHaveBeenCalledWith(2);
  expect(onRender).not.toHaveBeenCalled();
});

it('counts swipes ahead of React and stops at the last page', async () => {
  const {onPageChange} = await renderPageCurl();

  await swipeToNextPage();
  await swipeToNextPage();
  await swipeToNextPage();

  expect(onPageChange.mock.calls).toEqual([[2], [10]]);
});
