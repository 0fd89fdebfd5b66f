import { buildCase, buildClient } from '../../test/factories';
import { listUnnotifiedClients } from './autoSms';

const FAILED_SMS = { clientId: 'client-1', auto: true, status: 'failed', sentAt: '2027-01-10T12:30:00Z' };

it.each([
  ['a failed automated SMS', [FAILED_SMS], 1],
  ['a failed automated SMS and a failed retry', [FAILED_SMS, { ...FAILED_SMS, auto: false }], 1],
  ['a failed automated SMS and a sent retry', [FAILED_SMS, { ...FAILED_SMS, auto: false, status: 'sent' }], 0],
  ['a failed automated SMS about an earlier hearing', [{ ...FAILED_SMS, sentAt: '2026-11-23T12:30:00Z' }], 0],
  ['no message', [], 0],
])('counts the unnotified clients after %s', (description, messages, expectedClientCount) => {
  const courtCase = buildCase({ effectiveNextHearing: '2027-01-11', clients: [buildClient()], messages });

  expect(listUnnotifiedClients(courtCase)).toHaveLength(expectedClientCount);
});
