const { chooseDay, getAgendaList, openAgendaDay, saveNextDate } = require('../support/agenda');
const { getDateFromToday } = require('../support/dates');
const { chooseMenuItem, getCaseRows, openApp, openCase, openTab, pressButton, setOffline, setPanelOption } = require('../support/preview');
const { updateCourtRecord } = require('../support/server');
const { expect, test } = require('../support/test');
const { captureScreen, getSeededAdvocate } = require('./capture');

const LONG_BUSINESS = 'Counsel for the plaintiff is present and files I.A. No. 7 under Order VI Rule 17 CPC. Copy served on the other side. '.repeat(
  10
);

const waitForToastToHide = (phone) => expect(phone.getByRole('status')).toBeHidden();

test('diary, next date and move a day', async ({ page, phone }) => {
  await openApp(page, await getSeededAdvocate());
  await expect(getCaseRows(phone, 'O.S.').first()).toBeVisible();
  await openTab(phone, 'Diary');
  await expect(getAgendaList(phone)).toBeVisible();
  await captureScreen(page, 'diary');
  await phone.getByRole('button', { name: /^\w+ \d{4}$/ }).click();
  await captureScreen(page, 'diary-month');
  await chooseDay(phone, getDateFromToday(250), getDateFromToday(0));
  await captureScreen(page, 'diary-empty');
  await pressButton(phone, 'Today');

  await pressButton(phone, 'Enter next date for O.S. 448/2022');
  await chooseDay(phone, getDateFromToday(12), getDateFromToday(1));
  await captureScreen(page, 'next-date');
  await phone.getByRole('radio', { name: 'Other' }).click();
  await captureScreen(page, 'next-date-other-stage');
  await phone.getByRole('button', { name: 'Close' }).dispatchEvent('click');
  await pressButton(phone, 'Discard');

  await chooseMenuItem(phone, 'Diary menu', 'Move this day');
  await phone.getByRole('checkbox').first().click();
  await captureScreen(page, 'move-day');
  await pressButton(phone, 'Choose the new date');
  await chooseDay(phone, getDateFromToday(8), getDateFromToday(0));
  await captureScreen(page, 'move-day-date');
  await phone.getByRole('button', { name: 'Close' }).dispatchEvent('click');
  await pressButton(phone, 'Back');

  await openCase(phone, 'C.C. 88/2025');
  await captureScreen(page, 'hearings-read-only');
  await pressButton(phone, 'Back');
  await setOffline(page, true);
  await getAgendaList(phone).hover();
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'diary-offline');
  await phone.getByRole('button', { name: /waiting for a next date/ }).click();
  await captureScreen(page, 'diary-date-awaited');
});

test('date conflict', async ({ page, phone, advocate }) => {
  const { id, cnr } = await advocate.addCase({
    nextHearing: getDateFromToday(0),
    pet_name: 'SRI LAKSHMI VENKATESHWARA HOUSE BUILDING CO-OPERATIVE SOCIETY LIMITED REPRESENTED BY ITS SECRETARY',
    desgname: 'CCH28 XIV ADDL. CITY CIVIL AND SESSIONS JUDGE',
    purpose_name: 'FURTHER EVIDENCE OF THE PLAINTIFF',
  });
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await pressButton(phone, 'Enter next date');
  await saveNextDate(phone, getDateFromToday(10));
  await waitForToastToHide(phone);
  await captureScreen(page, 'hearings-your-date');
  await pressButton(phone, 'Change date');
  await captureScreen(page, 'next-date-correction');
  await pressButton(phone, 'Remove my date');
  await captureScreen(page, 'next-date-removal');
  await pressButton(phone, 'Cancel');
  await phone.getByRole('button', { name: 'Close' }).dispatchEvent('click');

  await updateCourtRecord(cnr, { nextHearing: getDateFromToday(17) });
  await advocate.sendRequest('POST', `/cases/${id}/refresh`, {});
  await page.reload();
  await openTab(phone, 'Diary');
  await openAgendaDay(phone, getDateFromToday(10));
  await expect(getAgendaList(phone).getByText('Two dates')).toBeVisible();
  await captureScreen(page, 'diary-conflict');
  await openCase(phone, 'O.S. 448/2022');
  await captureScreen(page, 'case-conflict');
});

test('hearing notes', async ({ page, phone, advocate }) => {
  const { id, lastHearingDate } = await advocate.addCase({ business: LONG_BUSINESS });
  for (const text of ['Ask the client for the 2019 receipts.', 'Carry the original sale deed. Prepare PW1 on the 2019 payments.']) {
    await advocate.sendRequest('PUT', `/cases/${id}/notes/${lastHearingDate}`, { text, updatedAt: new Date().toISOString(), baseUpdatedAt: null });
  }
  await openApp(page, advocate);
  await openCase(phone, 'O.S. 448/2022');
  await captureScreen(page, 'hearings-note-conflict');

  await phone.getByRole('button', { name: /^Edit note/ }).click();
  await captureScreen(page, 'note');
  await phone.getByRole('textbox').fill(LONG_BUSINESS.repeat(5));
  await captureScreen(page, 'note-too-long');
  await phone.getByRole('textbox').fill('Cross of PW1 deferred. Objections to I.A. 7 within a week.');
  await setPanelOption(page, 'Disk full', true);
  await pressButton(phone, 'Save note');
  await captureScreen(page, 'note-disk-full');
  await setPanelOption(page, 'Disk full', false);

  await page.reload();
  await openCase(phone, 'O.S. 448/2022');
  await phone.getByText('Draft, not saved yet').scrollIntoViewIfNeeded();
  await captureScreen(page, 'hearings-note-draft');
});
