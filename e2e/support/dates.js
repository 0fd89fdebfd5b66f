const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the date `dayCount` days from today in Asia/Kolkata, as YYYY-MM-DD. */
const getDateFromToday = (dayCount) => new Date(Date.now() + dayCount * DAY_MS).toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });

/** "Mon, 11 Jan 2027" */
const formatDate = (date) => new Date(date).toUTCString().slice(0, 16).replace(', 0', ', ');

const getMsUntilMidnight = () => Date.parse(`${getDateFromToday(1)}T00:00:00+05:30`) - Date.now();

module.exports = { formatDate, getDateFromToday, getMsUntilMidnight };
