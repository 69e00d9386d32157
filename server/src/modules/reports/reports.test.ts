import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {describe, expect, it} from 'vitest';
import {
  createFullAccount,
  createFullServer,
} from '../../../test/support/full-account.ts';
import type {ContentKind} from '../../generation/output-schemas.ts';
import {reports} from './tables.ts';

async function prepareReport(contentKind: ContentKind) {
  const server = await createFullServer();
  const account = await createFullAccount(server);
  const contentId = {
    card: account.attempt.id,
    guide: account.guide.id,
    chapter: account.chapter.id,
    capsule: account.capsule.id,
    rainbow: account.rainbowPart.contentId,
  }[contentKind];
  const reportId = randomUUID();
  return {
    ...server,
    sendReport: (client = account.client) =>
      client.put(`/reports/${reportId}`, {
        contentKind,
        contentId,
        reason: 'advice',
      }),
    selectReports: () =>
      server.database.select().from(reports).where(eq(reports.id, reportId)),
  };
}

describe.each([
  ['card', {title: 'Generated title'}],
  ['guide', {tryThisMonth: 'Generated invitation.'}],
  ['chapter', {body: expect.stringContaining('Generated paragraph 1.')}],
  ['capsule', {insight: 'Generated insight.'}],
  ['rainbow', {morning: 'Generated morning.'}],
] as const)('a report of a %s', (contentKind, expectedContent) => {
  it('is stored with the text', async () => {
    const {selectReports, sendReport} = await prepareReport(contentKind);

    await sendReport();

    expect(await selectReports()).toMatchObject([
      {reason: 'advice', content: expectedContent},
    ]);
  });

  it('gets 404 from a user who does not own it', async () => {
    const {sendReport, signInUser} = await prepareReport(contentKind);
    const {client: otherClient} = await signInUser();

    expect((await sendReport(otherClient)).status).toBe(404);
  });
});

it('stores a repeated report once', async () => {
  const {selectReports, sendReport} = await prepareReport('card');
  await sendReport();

  const response = await sendReport();

  expect(response.status).toBe(204);
  expect(await selectReports()).toHaveLength(1);
});
