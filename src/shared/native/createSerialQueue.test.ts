import {createSerialQueue} from './createSerialQueue';

it('runs the next task after a rejected one', async () => {
  const enqueueTask = createSerialQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('failed'))),
    enqueueTask(() => Promise.resolve()),
  ]);

  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
