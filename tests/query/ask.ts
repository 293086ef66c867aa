import { importHistory } from '../../server/history/jobs';
import type { TestBackend, TestUser } from '../support/backend';

/** Runs a query as the app does, asking again while a record is fetched. */
export async function askUntilAnswered(backend: TestBackend, user: TestUser, text: string) {
  for (let round = 0; round < 8; round++) {
    const reply = await user.post('/query', { text, placeId: user.place?.id });
    if (reply.status !== 202) return { ...reply.body, status: reply.status };
    // A failed import shows in the next reply.
    await backend.drain(importHistory).catch(() => {});
  }
  throw new Error(`“${text}” never finished importing.`);
}
