// Includes the direction marks around a number copied from the phone's contacts.
const SEPARATOR_PATTERN = /[\s().\-\u200b-\u2015\u202a-\u202e]/g;
const MOBILE_PATTERN = /^(?:\+91|0091|91|0)?(\d{10})$/;

/** Returns the ten digits of an Indian mobile number, or null when `text` is not one. */
export const normalizeMobile = (text) => MOBILE_PATTERN.exec(text.replace(SEPARATOR_PATTERN, ''))?.[1] ?? null;

/** "+91 90000 00001" */
export const formatMobile = (mobile) => `+91 ${mobile.slice(0, 5)} ${mobile.slice(5)}`;
