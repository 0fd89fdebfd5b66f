const { formatDate, getDateFromToday } = require('./support/dates');
const { addClient } = require('./support/messaging');
const { openApp, openCase, pressButton } = require('./support/preview');
const { callApi, listMessages, runJob } = require('./support/server');
const { expect, test } = require('./support/test');

test.beforeEach(({ advocate }) => advocate.sendRequest('PUT', '/me', { name: 'Meera Rao' }));

test('the bot lists the cases and next dates of an opted-in mobile, and the advocate sees the reply', async ({ page, phone, advocate }) => {
  const firstCase = await advocate.addCase({ nextHearing: getDateFromToday(3) });
  const secondCase = await advocate.addCase({ nextHearing: getDateFromToday(9), reg_no: '19' });
  const caseWithoutOptIn = await advocate.addCase({ reg_no: '77' });
  const { mobile } = await addClient(advocate, firstCase.id, { botOptIn: true });
  await addClient(advocate, secondCase.id, { mobile, botOptIn: true });
  await addClient(advocate, caseWithoutOptIn.id, { mobile });

  await callApi('POST', '/dev/whatsapp', { body: { from: `91${mobile}`, text: 'Hello' } });

  const [reply] = await listMessages('whatsapp', mobile);
  expect(reply.text.match(/^O\.S\. .*/gm)).toEqual([
    `O.S. 448/2022: ${formatDate(firstCase.nextHearing)}`,
    `O.S. 19/2022: ${formatDate(secondCase.nextHearing)}`,
  ]);
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await pressButton(phone, 'Notify client');
  await expect(phone.getByText('WhatsApp reply sent', { exact: true })).toBeVisible();
});

test('the automated SMS goes once, and only after the operator enables it', async ({ advocate }) => {
  const today = getDateFromToday(0);
  const courtCase = await advocate.addCase({ nextHearing: getDateFromToday(1) });
  const { mobile } = await addClient(advocate, courtCase.id);
  await runJob('send_auto_sms', `${today}T18:00:00+05:30`);
  expect(await listMessages('sms', mobile)).toEqual([]);

  await callApi('PUT', `/dev/users/${advocate.email}`, { body: { autoSmsEnabled: true } });
  await runJob('send_auto_sms', `${today}T18:05:00+05:30`);
  await runJob('send_auto_sms', `${today}T18:10:00+05:30`);

  expect(await listMessages('sms', mobile)).toHaveLength(1);
});
