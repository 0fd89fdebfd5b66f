import { addDays, getMonthRange, getWeekRange } from '../../utils/dates';

const getYearRange = (year) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** Returns the `{ from, to }` shortcuts of `dateField` by label. */
export const listRangePresets = (dateField, today) => {
  const year = Number(today.slice(0, 4));
  const presetsByDateField = {
    nextHearing: { 'This week': getWeekRange(today), 'Next week': getWeekRange(addDays(today, 7)) },
    filingDate: { 'This year': getYearRange(year), 'Last year': getYearRange(year - 1) },
  };
  return { ...presetsByDateField[dateField], 'This month': getMonthRange(today), All: { from: null, to: null } };
};

export const getDefaultRange = (dateField, today) => ({ dateField, ...Object.values(listRangePresets(dateField, today))[0] });
