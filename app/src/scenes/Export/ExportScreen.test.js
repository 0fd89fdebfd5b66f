import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCase, buildUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressControl, renderApp } from '../../../test/renderApp';
import { addDays, getToday } from '../../utils/dates';

const openExport = async (user) => {
  const device = createFakeDevice({ pdfBuilder: { build: jest.fn() }, shareSheet: { shareFile: jest.fn() }, views: {} });
  const cases = [
    buildCase({ nextHearing: getToday() }),
    buildCase({ id: 'case-2', cnr: 'KAZZ010004492022', nextHearing: addDays(getToday(), 60), filingDate: null }),
  ];
  await renderApp({ cases, device, user });
  await pressControl('button', 'Cases menu');
  await pressControl('menuitem', 'Export cases');
  await screen.findByRole('button', { name: 'Export 1 case' });
  return device;
};

it('counts again when the period changes', async () => {
  await openExport();

  await pressControl('radio', 'All');

  expect(await screen.findByRole('button', { name: 'Export 2 cases' })).toBeEnabled();
});

it('has nothing to export when no case matches the text', async () => {
  await openExport();

  fireEvent.changeText(screen.getByLabelText('Containing'), 'Zacharia');

  expect(await screen.findByRole('button', { name: 'Nothing to export' })).toBeDisabled();
});

it('says how many cases lack a filing date', async () => {
  await openExport();

  await pressControl('tab', 'Filing date');

  expect(await screen.findByText('1 case has no filing date.')).toBeOnTheScreen();
});

it('builds no PDF when the advocate declines to give a name', async () => {
  const device = await openExport(buildUser({ name: '' }));

  await pressControl('button', 'Export 1 case');
  await pressControl('button', 'Close');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Export 1 case' })).not.toBeBusy());
  expect(device.pdfBuilder.build).not.toHaveBeenCalled();
});

it('reports a full disk and shares nothing', async () => {
  const device = await openExport();
  device.pdfBuilder.build.mockRejectedValue(new Error('ENOSPC'));

  await pressControl('button', 'Export 1 case');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(device.shareSheet.shareFile).not.toHaveBeenCalled();
});
