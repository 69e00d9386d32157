import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {describe, expect, it} from 'vitest';
import {FakeAudioWriter, SHORT_CLIP} from '../../../test/fake-audio-writer.ts';
import {
  createSignedInUser,
  createTestServer,
} from '../../../test/support/index.ts';
import {deleteUsersJob} from '../users/jobs.ts';
import {deleteUnusedAudioJob} from './jobs.ts';
import {audioClips} from './tables.ts';

async function createStore() {
  const audioWriter = new FakeAudioWriter();
  const server = await createSignedInUser({audioWriter});
  return {...server, audioWriter, store: server.dependencies.audioStore};
}

describe('getClip', () => {
  it('synthesises once for parallel requests to two servers', async () => {
    const {audioWriter, store, user} = await createStore();
    const otherServer = await createTestServer({audioWriter});
    audioWriter.handler = () => sleep(200, SHORT_CLIP);

    await Promise.all(
      [store, otherServer.dependencies.audioStore].flatMap(audioStore =>
        Array.from({length: 20}, () => audioStore.getClip(user.id, ['Text.'])),
      ),
    );

    expect(audioWriter.inputs).toEqual([['Text.']]);
  });

  it('synthesises once for two users with the same text', async () => {
    const {audioWriter, signInUser, store, user} = await createStore();
    const {user: otherUser} = await signInUser();

    await store.getClip(user.id, ['Text.']);
    await store.getClip(otherUser.id, ['Text.']);

    expect(audioWriter.inputs).toEqual([['Text.']]);
  });

  it('synthesises again after a failure', async () => {
    const {audioWriter, store, user} = await createStore();
    audioWriter.handler = () => Promise.reject(new Error('Synthesis failed'));
    await expect(store.getClip(user.id, ['Text.'])).rejects.toThrow(
      'Synthesis failed',
    );
    audioWriter.handler = () => Promise.resolve(Buffer.from('clip'));

    expect(await store.getClip(user.id, ['Text.'])).toEqual(
      Buffer.from('clip'),
    );
  });

  it('refuses a seventeenth pending clip without waiting', async () => {
    const {audioWriter, store, user} = await createStore();
    const synthesis = new EventEmitter();
    const clip = once(synthesis, 'finish').then(() => SHORT_CLIP);
    audioWriter.handler = () => clip;

    const requests = Array.from({length: 17}, (_, index) =>
      store.getClip(user.id, [`Text ${index}.`]),
    );

    await expect(Promise.race(requests)).rejects.toMatchObject({
      status: 503,
      headers: {'Retry-After': '10'},
    });
    synthesis.emit('finish');
    await Promise.allSettled(requests);
  });

  it('stores nothing for a user who is deleted during the synthesis', async () => {
    const {audioWriter, client, database, store, user} = await createStore();
    audioWriter.handler = () => client.delete('/me').then(() => SHORT_CLIP);

    await expect(store.getClip(user.id, ['Text.'])).rejects.toMatchObject({
      status: 401,
    });

    expect(await database.$count(audioClips)).toBe(0);
  });
});

describe('stored clips', () => {
  it('are deleted with their user', async () => {
    const {client, database, dependencies, store, user} = await createStore();
    await store.getClip(user.id, ['Text.']);
    await client.delete('/me');

    await deleteUsersJob.run(dependencies, {});

    expect(await database.$count(audioClips)).toBe(0);
  });

  it('expire after 30 days without a request', async () => {
    const {clock, database, dependencies, store, user} = await createStore();
    clock.setTime('2027-03-01T09:00:00Z');
    await store.getClip(user.id, ['Text.']);
    clock.setTime('2027-03-31T09:01:00Z');

    await deleteUnusedAudioJob.run(dependencies, {});

    expect(await database.$count(audioClips)).toBe(0);
  });

  it('are kept for 30 days from their latest request', async () => {
    const {clock, database, dependencies, store, user} = await createStore();
    clock.setTime('2027-03-01T09:00:00Z');
    await store.getClip(user.id, ['Text.']);
    clock.setTime('2027-03-02T09:00:00Z');
    await store.getClip(user.id, ['Text.']);
    clock.setTime('2027-03-31T09:01:00Z');

    await deleteUnusedAudioJob.run(dependencies, {});

    expect(await database.$count(audioClips)).toBe(1);
  });
});
