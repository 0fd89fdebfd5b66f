import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCase } from '../../../test/factories';
import { buildCasePage, NETWORK_FAILURE } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressControl, renderApp } from '../../../test/renderApp';
import { updateCase } from '../../services/cases';
import { addDays, getToday } from '../../utils/dates';

const buildListedCase = (caseNumber, dayOffset, fields) =>
  buildCase({ id: `case-${caseNumber}`, cnr: null, caseNumber: String(caseNumber), nextHearing: addDays(getToday(), dayOffset), ...fields });

it('groups pending cases into date sections', async () => {
  await renderApp({ cases: [buildListedCase(1, -2), buildListedCase(2, 9), buildListedCase(3, 1), buildListedCase(4, 0)] });

  const headings = await screen.findAllByRole('heading');

  expect(headings.map((heading) => heading.props.children)).toEqual(['Cases', 'Today', 'Tomorrow', 'Later', 'Date awaited']);
});

it('lists a shared case under Shared with its owner', async () => {
  await renderApp({ cases: [buildListedCase(1, 3, { role: 'advocate', ownerName: 'Arjun Nair' })] });

  await pressControl('tab', 'Shared');

  expect(await screen.findByText('Shared by Arjun Nair')).toBeOnTheScreen();
});

it('leads from a search of Mine to its matches under Shared', async () => {
  await renderApp({ cases: [buildListedCase(1, 3), buildListedCase(2, 3, { role: 'advocate', petitioner: 'Ganesh Agencies' })] });
  fireEvent.changeText(await screen.findByLabelText('Search cases'), 'ganesh');

  await pressControl('button', '1 match under Shared');

  expect(await screen.findByText('O.S. 2/2022')).toBeOnTheScreen();
});

it('leads from an empty Mine to the shared cases', async () => {
  await renderApp({ cases: [buildListedCase(2, 3, { role: 'advocate' })] });

  await pressControl('button', '1 case under Shared');

  expect(await screen.findByText('O.S. 2/2022')).toBeOnTheScreen();
});

it('does not present the diary as empty before the first sync', async () => {
  const subscribe = (listener) => {
    listener(false);
    return () => {};
  };

  await renderApp({ device: createFakeDevice({ network: { subscribe } }) });

  expect(await screen.findByRole('heading', { name: 'Not synced yet' })).toBeOnTheScreen();
});

it('says that unsent changes are saved when a sync fails', async () => {
  const { account, fakeApi } = await renderApp({ cases: [buildListedCase(1, 3)] });
  fakeApi.setResponse('GET /cases', NETWORK_FAILURE);

  await act(() => updateCase(account, { caseId: 'case-1', label: 'Partition suit' }));

  expect(await screen.findByText(/1 change is saved on this phone/)).toBeOnTheScreen();
});

it('syncs on pull to refresh', async () => {
  const { fakeApi } = await renderApp({ cases: [buildListedCase(1, 3)] });
  fakeApi.setResponse('GET /cases', () => ({ data: buildCasePage({ cases: [buildListedCase(2, 4)] }) }));

  await act(async () => screen.getByTestId('case-list').props.refreshControl.props.onRefresh());

  expect(await screen.findByText('O.S. 2/2022')).toBeOnTheScreen();
});

it('mounts only the visible rows of 1,500 cases', async () => {
  await renderApp({ cases: Array.from({ length: 1500 }, (_, index) => buildListedCase(index + 1, index % 90)) });

  const rows = await screen.findAllByText(/^O\.S\. /);

  expect(rows.length).toBeLessThan(30);
});

it('clears the date-changed badge when the case is opened', async () => {
  await renderApp({ cases: [buildListedCase(1, 3, { dateChanged: true, dateChangedAt: '2024-01-01T00:00:00Z' })] });

  fireEvent.press(await screen.findByText('Date changed'));
  await screen.findByRole('button', { name: 'Case menu' });
  await pressControl('button', 'Back');

  await screen.findByRole('button', { name: 'Add case' });
  expect(screen.queryByText('Date changed')).toBeNull();
});
