const { getAgendaList, openAgendaDay, saveNextDate } = require('./support/agenda');
const { formatDate, getDateFromToday } = require('./support/dates');
const { openApp, openCase, openTab, pressButton, setOffline } = require('./support/preview');
const { updateCourtRecord } = require('./support/server');
const { expect, test } = require('./support/test');

const CASE_NUMBER = 'O.S. 448/2022';
const ENTERED_DATE = getDateFromToday(12);

/** Enters ENTERED_DATE offline for a case listed today, reconnects, and refreshes the case after the court has published `courtDate`. */
const enterDateOfflineAndRefresh = async ({ page, phone, advocate }, courtDate) => {
  const { id, cnr } = await advocate.addCase({ nextHearing: getDateFromToday(0) });
  await openApp(page, advocate);
  await openTab(phone, 'Diary');
  await openCase(phone, CASE_NUMBER);
  await setOffline(page, true);
  await pressButton(phone, 'Enter next date');
  await saveNextDate(phone, ENTERED_DATE);

  await setOffline(page, false);
  await expect.poll(() => advocate.getCase(id)).toMatchObject({ effectiveNextHearing: ENTERED_DATE });
  await updateCourtRecord(cnr, { nextHearing: courtDate });
  await pressButton(phone, 'Refresh');
  return id;
};

test('a date entered offline is confirmed when the court agrees', async ({ page, phone, advocate }) => {
  const caseId = await enterDateOfflineAndRefresh({ page, phone, advocate }, ENTERED_DATE);

  await expect(phone.getByText('eCourts agrees')).toBeVisible();
  expect(await advocate.getCase(caseId)).toMatchObject({ effectiveNextHearing: ENTERED_DATE, adjournments: [{ isResolved: true }] });
});

test('a date entered offline is marked and questioned when the court differs', async ({ page, phone, advocate }) => {
  const courtDate = getDateFromToday(19);
  const caseId = await enterDateOfflineAndRefresh({ page, phone, advocate }, courtDate);
  await expect(phone.getByText('Which date is right?')).toBeVisible();
  await pressButton(phone, 'Back');
  await openAgendaDay(phone, courtDate);
  await expect(getAgendaList(phone).getByText('Also entered for')).toBeVisible();

  await openCase(phone, CASE_NUMBER);
  await pressButton(phone, 'Use eCourts date');

  await expect.poll(() => advocate.getCase(caseId)).toMatchObject({ effectiveNextHearing: courtDate, conflictingNextHearing: null });
});

test("today's list keeps a case after its date moves", async ({ page, phone, advocate }) => {
  await advocate.addCase({ nextHearing: getDateFromToday(0) });
  await openApp(page, advocate);
  await openTab(phone, 'Diary');

  await pressButton(phone, `Enter next date for ${CASE_NUMBER}`);
  await saveNextDate(phone, ENTERED_DATE);

  await expect(
    getAgendaList(phone).getByRole('button', { name: `Change next date of ${CASE_NUMBER}, now ${formatDate(ENTERED_DATE)}` })
  ).toBeVisible();
});

test('a Date awaited case takes its date from the list', async ({ page, phone, advocate }) => {
  await advocate.addCase({ nextHearing: getDateFromToday(-3) });
  await openApp(page, advocate);
  await openTab(phone, 'Diary');
  await pressButton(phone, '1 case is waiting for a next date');

  await pressButton(phone, `Enter next date for ${CASE_NUMBER}`);
  await saveNextDate(phone, ENTERED_DATE, getDateFromToday(0));

  await expect(phone.getByRole('heading', { name: 'Every case has a date' })).toBeVisible();
});
