import { string } from 'yup';

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

/** An optional email address. yup's own rule accepts a domain without a dot, which the server rejects. */
export const EMAIL_SCHEMA = string()
  .trim()
  .lowercase()
  .max(254, EMAIL_MESSAGE)
  .email(EMAIL_MESSAGE)
  .matches(/\.[^.@]{2,}$/, { message: EMAIL_MESSAGE, excludeEmptyString: true });
