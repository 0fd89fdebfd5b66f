const { pressButton } = require('./preview');

/** Fills the text fields whose labels are the keys of `textByLabel`. */
const fillFields = async (phone, textByLabel) => {
  for (const [name, text] of Object.entries(textByLabel)) await phone.getByRole('textbox', { name, exact: true }).fill(text);
};

/** Chooses `date` in the date field that has `label`. */
const pickDate = async (phone, label, date) => {
  await phone.getByRole('button', { name: new RegExp(`^${label}:`) }).click();
  await phone.getByLabel('Selected date').fill(date);
  await pressButton(phone, 'OK');
};

/** Opens Add case from the case list, and types `cnr`. */
const enterCnr = async (phone, cnr) => {
  await phone.getByRole('button', { name: 'Add case' }).click();
  await fillFields(phone, { 'CNR number': cnr });
};

module.exports = { enterCnr, fillFields, pickDate };
