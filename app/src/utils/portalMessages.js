import { array, boolean, object, string } from 'yup';
import { MAX_FILE_BYTES } from './fileSize';

const MAX_BASE64_LENGTH = Math.ceil(MAX_FILE_BYTES / 3) * 4;
const NON_BASE64_PATTERN = /[^A-Za-z0-9+/=]/;

const MESSAGE_SCHEMAS = new Map([
  ['load', object({ hasForm: boolean().required() })],
  ['result', object({ pageHtml: string().required(), businessDates: array(string().defined()).required() })],
  ['business', object({ pageHtml: string().required() })],
  [
    'order',
    object({
      base64: string()
        .required()
        .max(MAX_BASE64_LENGTH)
        .test((text) => !NON_BASE64_PATTERN.test(text)),
    }),
  ],
  ['failure', object({ code: string().required().oneOf(['refused', 'order_not_uploaded', 'order_without_link', 'order_too_large']) })],
]);

/** Returns the message in `text`, or null when it is malformed: any script of the page can post one. */
export const parsePortalMessage = (text) => {
  try {
    const message = JSON.parse(text);
    return MESSAGE_SCHEMAS.get(message.type)?.validateSync(message, { strict: true }) ?? null;
  } catch {
    return null;
  }
};
