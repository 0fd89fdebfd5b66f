const { formatDate, getDateFromToday } = require('./dates');
const { pressButton } = require('./preview');

/** Returns the cell of `date` in a week strip or a month. */
const getDayCell = (scope, date) => scope.getByRole('button', { name: new RegExp(`^${formatDate(date)}, `) });

const getMonthIndex = (date) => new Date(date).getUTCFullYear() * 12 + new Date(date).getUTCMonth();

/** Selects `date` in a calendar that is open on the month of `openDate`, which is not later. */
const chooseDay = async (scope, date, openDate) => {
  for (let monthIndex = getMonthIndex(openDate); monthIndex < getMonthIndex(date); monthIndex++) await pressButton(scope, 'Next month');
  await getDayCell(scope, date).click();
};

/** Goes from today's page of the diary to `date`, through the month. */
const openAgendaDay = async (phone, date) => {
  await phone.getByRole('button', { name: /^\w+ \d{4}$/ }).click();
  await chooseDay(phone, date, getDateFromToday(0));
};

const getAgendaList = (phone) => phone.getByTestId('agenda-list');

/** Saves `date` in the open Next date sheet. That of a case heard today opens on tomorrow's month. */
const saveNextDate = async (phone, date, openDate = getDateFromToday(1)) => {
  const sheet = phone.getByRole('dialog', { name: 'Next date' });
  await chooseDay(sheet, date, openDate);
  await sheet.getByRole('button', { name: /^Save / }).click();
  await sheet.waitFor({ state: 'hidden' });
};

module.exports = { chooseDay, getAgendaList, getDayCell, openAgendaDay, saveNextDate };
