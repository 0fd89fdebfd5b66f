import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// A "date" is a calendar day as YYYY-MM-DD. An "instant" is an ISO timestamp, a Date or epoch milliseconds.
const DATE_FORMAT = 'YYYY-MM-DD';
// Asia/Kolkata has no daylight saving time, so a fixed offset is exact and needs no Intl support.
const COURT_UTC_OFFSET_MINUTES = 330;

const toCourtTime = (instant) => dayjs.utc(instant).add(COURT_UTC_OFFSET_MINUTES, 'minute');

/** Returns the date of `instant` in Asia/Kolkata, whatever the phone's time zone. */
export const getCourtDate = (instant) => toCourtTime(instant).format(DATE_FORMAT);

export const getToday = () => getCourtDate(Date.now());

/** Returns the epoch milliseconds of `time` (HH:mm) on `date` in Asia/Kolkata. */
export const getCourtTimestamp = (date, time) => dayjs.utc(`${date}T${time}`).subtract(COURT_UTC_OFFSET_MINUTES, 'minute').valueOf();

export const addDays = (date, dayCount) => dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);

/** A day that the resulting month lacks becomes that month's last day. */
export const addMonths = (date, monthCount) => dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);

/** Returns the number of days from `from` to `to`, which is negative when `to` is earlier. */
export const countDaysBetween = (from, to) => dayjs.utc(to).diff(dayjs.utc(from), 'day');

/** Returns every date from `from` to `to`, inclusive. */
export const listDates = ({ from, to }) => Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

export const isSameYear = (date, otherDate) => dayjs.utc(date).year() === dayjs.utc(otherDate).year();

export const isSunday = (date) => dayjs.utc(date).day() === 0;

/** Returns the Monday and the Sunday of the week that contains `date`. */
export const getWeekRange = (date) => {
  const from = addDays(date, -((dayjs.utc(date).day() + 6) % 7));
  return { from, to: addDays(from, 6) };
};

export const getMonthRange = (date) => ({
  from: dayjs.utc(date).startOf('month').format(DATE_FORMAT),
  to: dayjs.utc(date).endOf('month').format(DATE_FORMAT),
});

/** Formats `date` with a dayjs `template`; the default gives "Mon, 11 Jan 2027". */
export const formatDate = (date, template = 'ddd, D MMM YYYY') => dayjs.utc(date).format(template);

/** "14 Jun 2022" */
export const formatShortDate = (date) => formatDate(date, 'D MMM YYYY');

/** "Wed, 17 Feb", with the year when it is not that of `today`. */
export const formatNearDate = (date, today) => (isSameYear(date, today) ? formatDate(date, 'ddd, D MMM') : formatDate(date));

/** "Today, Mon 11 Jan", "Tomorrow, Tue 12 Jan" or "Thu, 14 Jan 2027" */
export const formatRelativeDate = (date, today) => {
  if (date === today) return `Today, ${formatDate(date, 'ddd D MMM')}`;
  if (date === addDays(today, 1)) return `Tomorrow, ${formatDate(date, 'ddd D MMM')}`;
  return formatDate(date);
};

/** Formats `instant` in Asia/Kolkata; the default gives "24 Nov 2026, 6:12 pm". */
export const formatInstant = (instant, template = 'D MMM YYYY, h:mm a') => toCourtTime(instant).format(template);

/** "5:10 am" on `today`, then "yesterday", then "3 days ago". */
export const formatRecency = (instant, today) => {
  const dayCount = countDaysBetween(getCourtDate(instant), today);
  if (dayCount <= 0) return formatInstant(instant, 'h:mm a');
  return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
};
