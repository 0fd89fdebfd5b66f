import { createTestAccount } from '../../test/account';
import { buildCase, buildClient } from '../../test/factories';
import { listClientSuggestions, listJudgments } from './records';

const CASES = [
  buildCase({
    id: 'case-1',
    judgments: [{ id: 'older', kind: 'final', date: '2025-01-01' }],
    clients: [buildClient({ name: 'Geeta Rao', email: 'new@example.com', updatedAt: '2026-01-01T00:00:00.000Z' })],
  }),
  buildCase({ id: 'case-2', judgments: [{ id: 'newer', kind: 'interim', date: '2026-01-01' }], clients: [buildClient({ name: 'Geeta Rao' })] }),
  buildCase({ id: 'case-3', clients: [buildClient({ name: 'Geetanjali' })] }),
];

it.each([
  [undefined, ['newer', 'older']],
  ['final', ['older']],
])('lists judgments of kind %s, newest first', async (kind, expectedIds) => {
  const { database } = await createTestAccount({ cases: CASES });

  const judgments = await listJudgments(database, { kind });

  expect(judgments.map(({ id }) => id)).toEqual(expectedIds);
});

it("suggests the latest record of each client of the user's other cases", async () => {
  const { database } = await createTestAccount({ cases: CASES });

  const suggestions = await listClientSuggestions(database, { name: 'gee', caseId: 'case-3' });

  expect(suggestions).toMatchObject([{ name: 'Geeta Rao', email: 'new@example.com' }]);
});
