import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {createSignedInUser, submitQuiz} from '../../../test/support/index.ts';
import {reports} from './tables.ts';

async function createCardAndGuide() {
  const player = await createSignedInUser({
    entitlements: [{kind: 'allAccess'}],
  });
  const {body: attempt} = await submitQuiz(player.client);
  const {body: guideResult} = await player.client.get(
    `/attempts/${attempt.id}/guide`,
  );
  return {
    ...player,
    contentIds: {card: attempt.card.id, guide: guideResult.guide.id},
  };
}

it.each([
  ['card', {title: 'love steady playful'}],
  ['guide', {tryThisMonth: expect.stringContaining('Try love-1 steady')}],
] as const)(
  'stores a report with the text of the %s',
  async (contentKind, expectedContent) => {
    const {client, contentIds, database} = await createCardAndGuide();

    await client.put(`/reports/${randomUUID()}`, {
      contentKind,
      contentId: contentIds[contentKind],
      reason: 'advice',
    });

    expect(await database.select().from(reports)).toMatchObject([
      {reason: 'advice', content: expectedContent},
    ]);
  },
);

it('stores a repeated report once', async () => {
  const {client, contentIds, database} = await createCardAndGuide();
  const path = `/reports/${randomUUID()}`;
  const report = {
    contentKind: 'card',
    contentId: contentIds.card,
    reason: 'other',
  };
  await client.put(path, report);

  const response = await client.put(path, report);

  expect(response.status).toBe(204);
  expect(await database.$count(reports)).toBe(1);
});

it.each(['card', 'guide'] as const)(
  'returns 404 for another user’s %s',
  async contentKind => {
    const {contentIds, signInUser} = await createCardAndGuide();
    const {client} = await signInUser();

    const response = await client.put(`/reports/${randomUUID()}`, {
      contentKind,
      contentId: contentIds[contentKind],
      reason: 'other',
    });

    expect(response.status).toBe(404);
  },
);
