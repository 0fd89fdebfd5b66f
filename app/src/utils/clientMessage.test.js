import table from '../../../api/tests/messaging/client_message_examples.json';
import { buildUser } from '../../test/factories';
import { buildClientMessage } from './clientMessage';

const buildExampleMessage = (example, isGatewaySms) => {
  const user = buildUser({ name: example.advocateName ?? table.defaultAdvocateName });
  return buildClientMessage({ ...table.defaultCase, ...example.case }, { user, today: table.today, isGatewaySms });
};

describe('buildClientMessage', () => {
  it.each(table.examples)('builds the SMS that the server sends for $name', (example) => {
    expect(buildExampleMessage(example, true)).toBe(example.sms);
  });

  it.each(table.examples.filter(({ email }) => email))('builds the email that the server sends for $name', (example) => {
    expect(buildExampleMessage(example, false)).toBe(example.email);
  });
});
