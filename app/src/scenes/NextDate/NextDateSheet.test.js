import { fireEvent, screen } from '@testing-library/react-native';
import { buildAdjournment, buildCase } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/renderApp';
import { getCase } from '../../database/cases';

/** Opens the sheet from the case screen, and returns a function that reads the stored case. */
const openSheet = async (caseFields, buttonName = 'Enter next date') => {
  const { account } = await renderApp({ cases: [buildCase(caseFields)] });
  await pressControl('button', /O\.S\. 448\/2022/);
  await pressControl('button', buttonName);
  return () => getCase(account.database, { caseId: 'case-1' });
};

const saveJanuary20 = async () => {
  await pressControl('button', /^Wed, 20 Jan 2027/);
  await pressControl('button', 'Save Wed, 20 Jan');
  await screen.findByText('Next date saved: Wed, 20 Jan 2027.');
};

it("saves the date with its purpose and today's note", async () => {
  const readCase = await openSheet();
  await pressControl('radio', 'Arguments');
  fireEvent.changeText(screen.getByLabelText('Note for today'), 'PW1 cross-examined');

  await saveJanuary20();

  expect(await readCase()).toMatchObject({
    adjournments: [{ hearingDate: '2027-01-11', kind: 'heard', nextDate: '2027-01-20', purpose: 'Arguments' }],
    notes: [{ hearingDate: '2027-01-11', text: 'PW1 cross-examined' }],
  });
});

it('corrects the date entered last week without adding an adjournment', async () => {
  const adjournments = [buildAdjournment({ hearingDate: '2027-01-04', nextDate: '2027-01-21' })];
  const readCase = await openSheet({ nextHearing: '2027-01-04', adjournments }, 'Change date');

  await saveJanuary20();

  expect((await readCase()).adjournments).toMatchObject([{ hearingDate: '2027-01-04', kind: 'heard', nextDate: '2027-01-20' }]);
});

it("returns to the court's date when the entered one is removed", async () => {
  const readCase = await openSheet({ adjournments: [buildAdjournment()] }, 'Change date');

  await pressControl('button', 'Remove my date');
  await pressControl('button', 'Remove date');

  await screen.findByRole('button', { name: 'Enter next date' });
  expect(await readCase()).toMatchObject({ effectiveNextHearing: '2027-01-11', adjournments: [] });
});

it('does not offer today to a case heard today', async () => {
  await openSheet();

  expect(await screen.findByRole('button', { name: /^Mon, 11 Jan 2027/ })).toBeDisabled();
});

it('asks before closing with a date that is not saved', async () => {
  await openSheet();
  await pressControl('button', /^Wed, 20 Jan 2027/);
  await screen.findByRole('button', { name: 'Save Wed, 20 Jan' });

  await pressControl('button', 'Close');

  expect(await screen.findByText('Save your changes?')).toBeOnTheScreen();
});

it('refuses a date that a court hearing after today would override', async () => {
  await openSheet({ lastHearingDate: '2027-01-13', nextHearing: '2027-01-27' });

  await pressControl('button', /^Wed, 20 Jan 2027/);

  expect(await screen.findByRole('button', { name: 'Save Wed, 20 Jan' })).toBeDisabled();
});
