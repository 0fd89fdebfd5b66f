const { chooseDay, getDayCell } = require('./support/agenda');
const { getDateFromToday } = require('./support/dates');
const { chooseMenuItem, getCaseRows, openApp, openTab, pressButton } = require('./support/preview');
const { expect, test } = require('./support/test');

test('a swipe on the week strip opens the same day of the next week', async ({ page, phone, advocate }) => {
  await advocate.addCase({ nextHearing: getDateFromToday(7) });
  await openApp(page, advocate);
  await openTab(phone, 'Diary');
  await expect(phone.getByRole('heading', { name: 'No cases listed' })).toBeVisible();
  const { x, y } = await phone.getByRole('button', { name: /^Fri, / }).boundingBox();

  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x - 130, y + 20, { steps: 8 });
  await page.mouse.up();

  await expect(getCaseRows(phone, 'O.S. 448/2022')).toBeVisible();
});

test('Move a day gives the selected cases one new date', async ({ page, phone, advocate }) => {
  const [today, nextDate] = [getDateFromToday(0), getDateFromToday(9)];
  const movedCase = await advocate.addCase({ nextHearing: today });
  await advocate.addCase({ nextHearing: today, reg_no: '77' });
  await openApp(page, advocate);
  await openTab(phone, 'Diary');
  await chooseMenuItem(phone, 'Diary menu', 'Move this day');

  await phone.getByRole('checkbox', { name: 'O.S. 77/2022' }).click();
  await pressButton(phone, 'Choose the new date');
  await chooseDay(phone, nextDate, today);
  await phone.getByRole('button', { name: 'Move 1 case to' }).click();

  await expect(getDayCell(phone, today)).toHaveAccessibleName(/, 1 case$/);
  await expect.poll(() => advocate.getCase(movedCase.id)).toMatchObject({ effectiveNextHearing: nextDate, adjournments: [{ kind: 'moved' }] });
});
