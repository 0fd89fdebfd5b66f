import { object, string } from 'yup';
import { getToday } from '../../utils/dates';
import { LINE_SCHEMA, LONG_TEXT_SCHEMA } from '../../utils/textSchemas';

export const OWNER_FIELDS_SCHEMA = object({
  label: LINE_SCHEMA,
  officeFileNumber: LINE_SCHEMA,
  representedParty: LINE_SCHEMA,
  remarks: LONG_TEXT_SCHEMA,
});

export const MANUAL_CASE_SCHEMA = OWNER_FIELDS_SCHEMA.shape({
  caseType: LINE_SCHEMA.required('Enter the case type.'),
  caseNumber: LINE_SCHEMA,
  year: string()
    .trim()
    .matches(/^(19|20)\d\d$/, { message: 'Enter four digits.', excludeEmptyString: true }),
  court: LINE_SCHEMA.required('Enter the court or forum.'),
  establishment: LINE_SCHEMA,
  petitioner: LINE_SCHEMA.required('Enter the petitioner’s name.'),
  respondent: LINE_SCHEMA,
});

export const NEW_MANUAL_CASE_SCHEMA = MANUAL_CASE_SCHEMA.shape({
  nextDate: string().test('notPast', 'Choose today or a later date.', (date) => !date || date >= getToday()),
});

/** Returns the text of each of `schema`'s fields, taken from `courtCase`. */
export const buildCaseFormValues = (schema, courtCase) =>
  Object.fromEntries(Object.keys(schema.fields).map((name) => [name, String(courtCase[name] ?? '')]));

/** Returns a manual case's form `values` as the fields of a case. */
export const parseManualCaseValues = (values) => ({ ...values, year: values.year ? Number(values.year) : null });
