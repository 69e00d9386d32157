import {act, render} from '@testing-library/react-native';
import {Profiler, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView, State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {advanceTime} from '../../../../test/advanceTime';
import {i18n} from '../../../shared/config';
import {PageCurl} from './PageCurl';

async function renderPageCurl() {
  const handlers = {
    onRender: jest.fn(),
    onTurnStart: jest.fn(),
    onTurnEnd: jest.fn(),
  };
  const Book = ({pageIds = [1, 2, 10], width = 400}) => {
    const [currentPageId, setCurrentPageId] = useState(1);
    return (
      <GestureHandlerRootView>
        <I18nextProvider i18n={i18n}>
          <Profiler id="pages" onRender={handlers.onRender}>
            <PageCurl
              key={width}
              size={{width, height: 800}}
              pageIds={pageIds}
              currentPageId={currentPageId}
              edgeInsets={{top: 0, bottom: 0}}
              renderPage={() => null}
              onTurnStart={handlers.onTurnStart}
              onTurnEnd={pageId => {
                handlers.onTurnEnd(pageId);
                setCurrentPageId(pageId);
              }}
            />
          </Profiler>
        </I18nextProvider>
      </GestureHandlerRootView>
    );
  };
  const {rerender} = await render(<Book />);
  await advanceTime();
  handlers.onRender.mockClear();
  return {
    ...handlers,
    setProps: (props: Parameters<typeof Book>[0]) =>
      rerender(<Book {...props} />),
  };
}

/** Resolves while the animation is running. */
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

it('does not render while a page moves', async () => {
  const {onTurnStart, onRender} = await renderPageCurl();

  await swipeToNextPage();

  expect(onTurnStart).toHaveBeenCalledWith(2);
  expect(onRender).not.toHaveBeenCalled();
});

it('renders once after the animation', async () => {
  const {onTurnEnd, onRender} = await renderPageCurl();
  await swipeToNextPage();

  await advanceTime();

  expect(onTurnEnd.mock.calls).toEqual([[2]]);
  expect(onRender).toHaveBeenCalledTimes(1);
});

it('ends a turn early when the next one starts', async () => {
  const {onTurnEnd} = await renderPageCurl();
  await swipeToNextPage();

  await swipeToNextPage();

  expect(onTurnEnd.mock.calls).toEqual([[2]]);
});

it('counts swipes ahead of React and stops at the last page', async () => {
  const {onTurnStart} = await renderPageCurl();

  await swipeToNextPage();
  await swipeToNextPage();
  await swipeToNextPage();

  expect(onTurnStart.mock.calls).toEqual([[2], [10]]);
});

it('ends a turn that a new layout interrupts', async () => {
  const {onTurnEnd, setProps} = await renderPageCurl();
  await swipeToNextPage();

  await setProps({width: 320});
  await advanceTime();

  expect(onTurnEnd.mock.calls).toEqual([[2]]);
});

it('abandons a turn whose page is removed', async () => {
  const {onTurnEnd, setProps} = await renderPageCurl();
  await swipeToNextPage();
  await setProps({pageIds: [1, 10]});
  await advanceTime();

  await swipeToNextPage();
  await advanceTime();

  expect(onTurnEnd.mock.calls).toEqual([[10]]);
});
