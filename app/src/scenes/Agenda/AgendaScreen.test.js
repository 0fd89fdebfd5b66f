import { fireEvent, screen } from '@testing-library/react-native';
import { buildAdjournment, buildCase } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/renderApp';
import { countCasesByDay } from '../../database/agenda';

const OTHER_CASE = { id: 'case-2', cnr: 'KAZZ010000992022', caseNumber: '99' };

const openAgenda = async (cases) => {
  const app = await renderApp({ cases });
  await pressControl('tab', 'Diary');
  return app;
};

it('groups the day by establishment, with cases that have none last', async () => {
  await openAgenda([buildCase({ ...OTHER_CASE, cnr: null, establishment: '' }), buildCase()]);

  await screen.findByRole('heading', { name: 'Other courts' });

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual(['Civil Court, Devagiri', 'Other courts']);
});

it('groups a manual case under the establishment of a suggested court', async () => {
  await openAgenda([buildCase({ ...OTHER_CASE, cnr: null, court: '', establishment: '' }), buildCase()]);
  await pressControl('button', /^O\.S\. 99\/2022/);
  await pressControl('button', 'Case menu');
  await pressControl('menuitem', 'Edit case');
  fireEvent.changeText(await screen.findByLabelText('Court'), 'principal');

  await pressControl('button', /Civil Court, Devagiri/);
  await pressControl('button', 'Save');
  await screen.findByText('Case saved.');
  await pressControl('button', 'Back');

  expect(await screen.findByText('2 cases')).toBeOnTheScreen();
  expect(screen.queryByText('Other courts')).toBeNull();
});

it('pages to the same day of the next week', async () => {
  await openAgenda([buildCase()]);

  await pressControl('button', 'Next week');

  expect(await screen.findByText('Nothing in your diary for Mon, 18 Jan 2027.')).toBeOnTheScreen();
});

it('returns to today', async () => {
  await openAgenda([buildCase()]);
  await pressControl('button', 'Previous week');

  await pressControl('button', 'Today');

  expect(await screen.findByRole('button', { name: 'Mon, 11 Jan 2027, today, 1 case' })).toBeSelected();
});

it('names the other date of a conflict', async () => {
  const adjournments = [buildAdjournment({ hearingDate: '2027-01-04', nextDate: '2027-01-11', replacedCourtDate: '2027-01-04' })];

  await openAgenda([buildCase({ nextHearing: '2027-01-20', adjournments })]);

  expect(await screen.findByText('eCourts shows Wed, 20 Jan')).toBeOnTheScreen();
});

it('offers no next date on a shared case', async () => {
  await openAgenda([buildCase({ role: 'advocate', ownerName: 'Arjun Nair' })]);

  await screen.findByText(/Shared by Arjun Nair/);

  expect(screen.queryByRole('button', { name: /next date/ })).toBeNull();
});

it('opens the Date awaited list', async () => {
  await openAgenda([buildCase({ nextHearing: '2027-01-08' })]);

  await pressControl('button', '1 case is waiting for a next date');

  expect(await screen.findByText('Last listed Fri, 8 Jan 2027')).toBeOnTheScreen();
});

it('leaves a case that already has its next date out of a moved day', async () => {
  const { account } = await openAgenda([buildCase(), buildCase({ ...OTHER_CASE, adjournments: [buildAdjournment({ nextDate: '2027-01-25' })] })]);
  await pressControl('button', 'Diary menu');
  await pressControl('menuitem', /Move this day/);

  await pressControl('button', 'Choose the new date');
  await pressControl('button', /^Wed, 20 Jan 2027/);
  await pressControl('button', 'Move 1 case to Wed, 20 Jan');

  await screen.findByText('1 case moved to Wed, 20 Jan 2027.');
  expect(await countCasesByDay(account.database, { from: '2027-01-01', to: '2027-01-31' })).toEqual({
    '2027-01-11': 1,
    '2027-01-20': 1,
    '2027-01-25': 1,
  });
});
