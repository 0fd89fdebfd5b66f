import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { storeCases } from '../../../test/account';
import { buildCase, buildClient } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/renderApp';
import { getCase } from '../../database/cases';

const OTHER_CASE = buildCase({ id: 'case-2', cnr: 'KAZZ010000192022', caseNumber: '19', clients: [buildClient({ notes: 'Fee due' })] });

const openNewClientForm = async () => {
  const { account, device } = await renderApp({ cases: [buildCase(), OTHER_CASE] });
  await act(async () => device.network.setOnline(false));
  fireEvent.press(await screen.findByText('O.S. 448/2022'));
  await pressControl('tab', 'Clients');
  await pressControl('button', 'Add client');
  await userEvent.paste(await screen.findByLabelText('Name'), 'Laksh');
  return account;
};

it('stores a mobile typed with a country code as ten digits', async () => {
  const { database } = await openNewClientForm();
  await userEvent.paste(screen.getByLabelText('Mobile'), '+91 90000 00007');

  await pressControl('button', 'Save');

  await screen.findByText('Client saved.');
  expect(await getCase(database, { caseId: 'case-1' })).toMatchObject({ clients: [{ mobile: '9000000007', botOptIn: false }] });
});

it('rejects a mobile of nine digits', async () => {
  await openNewClientForm();
  await userEvent.paste(screen.getByLabelText('Mobile'), '900000000');

  await pressControl('button', 'Save');

  expect(await screen.findByText('Enter a 10-digit mobile number.')).toBeOnTheScreen();
});

it('copies only the contact details of a suggested client', async () => {
  await openNewClientForm();

  await userEvent.press(await screen.findByText('+91 90000 00001'));

  expect(await screen.findByDisplayValue('9000000001')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
});

it('asks before leaving with unsaved changes', async () => {
  await openNewClientForm();

  await pressControl('button', 'Back');

  expect(await screen.findByText('Save your changes?')).toBeOnTheScreen();
});

it('reports a full disk and keeps the typed text', async () => {
  const { database } = await openNewClientForm();
  await userEvent.paste(screen.getByLabelText('Mobile'), '9000000007');
  jest.spyOn(database, 'transaction').mockRejectedValue(new Error('database or disk is full'));

  await pressControl('button', 'Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Laksh');
});

it('adds one client when Save is pressed twice', async () => {
  const { database } = await openNewClientForm();
  await userEvent.paste(screen.getByLabelText('Mobile'), '9000000007');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Client saved.');
  expect((await getCase(database, { caseId: 'case-1' })).clients).toHaveLength(1);
});

it('keeps an opt-out that another phone made while the form was open', async () => {
  const { account } = await renderApp({ cases: [buildCase({ clients: [buildClient({ botOptIn: true })] })] });
  await pressControl('button', /O\.S\. 448\/2022/);
  await pressControl('tab', 'Clients');
  await pressControl('button', /WhatsApp bot on/);
  await userEvent.paste(await screen.findByLabelText('Notes'), 'Fee due');
  await act(async () => storeCases(account, [buildCase({ clients: [buildClient({ botOptIn: false })] })]));

  await pressControl('button', 'Save');

  await screen.findByText('Client saved.');
  expect(await getCase(account.database, { caseId: 'case-1' })).toMatchObject({ clients: [{ notes: 'Fee due', botOptIn: false }] });
});
