import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCauseList, buildCourtSelection } from '../../../test/causeLists';
import { buildCase, buildUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressControl, renderApp } from '../../../test/renderApp';
import { saveRecentCourt } from '../../database/recentCourts';
import { addDays, getToday } from '../../utils/dates';

const SELECTION = buildCourtSelection();

const openCauseLists = async (options) => {
  const app = await renderApp({ device: createFakeDevice({ shareSheet: { shareText: jest.fn() }, views: {} }), ...options });
  await pressControl('tab', 'Cause lists');
  return app;
};

const openRecentCourts = async () => {
  const app = await openCauseLists();
  await act(() => saveRecentCourt(app.account.database, SELECTION));
  await pressControl('tab', 'Court');
  await screen.findByText('Recent courts');
  return app;
};

it('shares the next day’s personal list as text', async () => {
  const { device } = await openCauseLists({ cases: [buildCase({ nextHearing: addDays(getToday(), 1) })] });
  await screen.findByText('No cases listed');

  await pressControl('button', 'Next day');
  await pressControl('button', 'Share as text');

  await waitFor(() => expect(device.shareSheet.shareText).toHaveBeenCalledWith(expect.stringContaining('1. O.S. 448/2022')));
});

it('warns that the list may be incomplete before the first sync', async () => {
  const device = createFakeDevice({ views: {} });
  device.network.setOnline(false);

  await openCauseLists({ device });

  expect(await screen.findByText(/Some of your cases may be missing here/)).toBeOnTheScreen();
});

it('opens a recent court’s list in one tap', async () => {
  const { fakeApi } = await openRecentCourts();
  fakeApi.setResponse('POST /cause-lists', { data: buildCauseList([]) });

  await pressControl('button', /Principal Civil Judge/);

  expect(await screen.findByText('No cases listed, or the list is not published yet')).toBeOnTheScreen();
  const { body } = fakeApi.requests.find(({ route }) => route === 'POST /cause-lists');
  expect(body).toEqual({ establishmentCode: 'KAZZ01', courtNumber: '1', date: getToday(), kind: 'civil' });
});

it('offers the portal when the source is down', async () => {
  const { fakeApi } = await openRecentCourts();
  fakeApi.setResponse('POST /cause-lists', { status: 502, data: { code: 'source_unavailable', detail: 'eCourts is not responding.' } });

  await pressControl('button', /Principal Civil Judge/);

  expect(await screen.findByRole('button', { name: 'Open on eCourts' })).toBeEnabled();
});

it('offers only the portal on a server without a source', async () => {
  await openCauseLists({ user: buildUser({ capabilities: { courtSource: false } }) });

  await pressControl('tab', 'Court');

  expect(await screen.findByRole('button', { name: 'Open on eCourts' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Choose a court' })).toBeNull();
});

it('disables the courts offline, with the reason', async () => {
  const { device } = await openRecentCourts();

  await act(async () => device.network.setOnline(false));

  expect(screen.getByRole('button', { name: /Principal Civil Judge/ })).toBeDisabled();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

it('finds a court by its judge', async () => {
  const { fakeApi } = await openRecentCourts();
  fakeApi.setResponse('GET /directory/courts', { data: [SELECTION.court, { number: '2', name: 'I Addl. JMFC', judge: 'Sri Imtiyaz Belvadi' }] });
  await pressControl('button', 'Choose another court');
  await pressControl('button', 'Court: Choose');

  fireEvent.changeText(await screen.findByLabelText('Search'), 'belvadi imt');

  expect(screen.getByRole('button', { name: /Court \d/ })).toHaveTextContent(/I Addl\. JMFC/);
});

it('clears the choices below a changed state', async () => {
  const { fakeApi } = await openRecentCourts();
  fakeApi.setResponse('GET /directory/states', { data: [{ code: '32', name: 'Kerala' }] });
  await pressControl('button', 'Choose another court');

  await pressControl('button', 'State: Karnataka');
  await pressControl('button', 'Kerala');

  expect(await screen.findByRole('button', { name: 'District: Choose' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Establishment: Choose' })).toBeDisabled();
});

it('chooses the only establishment of a complex', async () => {
  const { fakeApi } = await openRecentCourts();
  fakeApi.setResponse('GET /directory/complexes', { data: [{ name: 'Lake Complex', establishments: [{ code: 'KAZZ04', name: 'Family Court' }] }] });
  await pressControl('button', 'Choose another court');

  await pressControl('button', 'Court complex: Fort Road Complex');
  await pressControl('button', 'Lake Complex');

  expect(await screen.findByRole('button', { name: 'Establishment: Family Court' })).toBeEnabled();
});
