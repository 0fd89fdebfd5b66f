import { boolean, object, string } from 'yup';
import { EMAIL_SCHEMA } from '../../utils/emailSchema';
import { normalizeMobile } from '../../utils/mobile';
import { LINE_SCHEMA, LONG_TEXT_SCHEMA } from '../../utils/textSchemas';

export const CLIENT_SCHEMA = object({
  name: LINE_SCHEMA.required('Enter the client’s name.'),
  mobile: string().test('mobile', 'Enter a 10-digit mobile number.', (text) => normalizeMobile(text) !== null),
  email: EMAIL_SCHEMA,
  notes: LONG_TEXT_SCHEMA,
  botOptIn: boolean(),
});

export const buildClientFormValues = ({ name = '', mobile = '', email, notes = '', botOptIn = false } = {}) => ({
  name,
  mobile,
  email: email ?? '',
  notes,
  botOptIn,
});
