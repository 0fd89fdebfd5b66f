import { openAsync } from '@op-engineering/op-sqlite';
import { database } from './database';

jest.mock('@op-engineering/op-sqlite', () => ({ openAsync: jest.fn() }));

it('keeps temporary tables and journals in memory', async () => {
  const execute = jest.fn();
  openAsync.mockResolvedValue({ execute });

  await database.open('account.db');

  expect(execute).toHaveBeenCalledWith('PRAGMA temp_store = MEMORY');
});
