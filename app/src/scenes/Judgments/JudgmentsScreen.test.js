import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { buildCase, buildJudgment, buildUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { acceptDownloads } from '../../../test/files';
import { pressControl, renderApp } from '../../../test/renderApp';

const FETCH_ROUTE = 'POST /cases/case-1/judgments/judgment-1/fetch';
const FETCH_RESPONSE = { data: buildJudgment({ fileKey: 'key-1' }) };
const FINAL_JUDGMENT = buildJudgment({ id: 'judgment-2', kind: 'final', date: '2026-12-10', title: 'Judgment and decree' });

const PdfView = (props) => <View testID="pdf" {...props} />;

const openJudgments = async ({ judgment = buildJudgment(), user } = {}) => {
  const device = createFakeDevice({ views: { PdfView, WebView: View } });
  acceptDownloads(device);
  const result = await renderApp({ cases: [buildCase({ judgments: [judgment, FINAL_JUDGMENT] })], device, user });
  await pressControl('tab', 'Judgments');
  return result;
};

it('filters the judgments by kind', async () => {
  await openJudgments();
  await screen.findByText('Order on I.A. 2');

  await pressControl('tab', 'Final');

  expect(screen.getByText('Judgment and decree')).toBeOnTheScreen();
  expect(screen.queryByText('Order on I.A. 2')).toBeNull();
});

it('says when the court has not uploaded an order', async () => {
  const { fakeApi } = await openJudgments();
  fakeApi.setResponse(FETCH_ROUTE, { status: 404, data: { code: 'order_not_uploaded' } });

  await pressControl('button', /Order on/);

  expect(await screen.findByText('Not uploaded by the court yet')).toBeOnTheScreen();
});

it('offers the portal when the court source is down', async () => {
  const { fakeApi } = await openJudgments();
  fakeApi.setResponse(FETCH_ROUTE, { status: 502, data: { code: 'source_unavailable' } });

  await pressControl('button', /Order on/);
  await pressControl('button', 'Get it on eCourts');

  expect(await screen.findByRole('heading', { name: 'eCourts website' })).toBeOnTheScreen();
});

it('opens the portal when the server has no court source', async () => {
  await openJudgments({ user: buildUser({ capabilities: { courtSource: false } }) });

  await pressControl('button', /Order on/);

  expect(await screen.findByRole('heading', { name: 'eCourts website' })).toBeOnTheScreen();
});

it('downloads a judgment that was opened offline when the connection returns', async () => {
  const { device, fakeApi } = await openJudgments();
  act(() => device.network.setOnline(false));
  await pressControl('button', /Order on/);
  await screen.findByText('Not on this phone yet');
  fakeApi.setResponse(FETCH_ROUTE, FETCH_RESPONSE);

  act(() => device.network.setOnline(true));

  expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
});

it('replaces a damaged PDF on the server and on the phone', async () => {
  const { device, fakeApi } = await openJudgments({ judgment: FETCH_RESPONSE.data });
  fakeApi.setResponse(FETCH_ROUTE, FETCH_RESPONSE);
  fakeApi.setResponse('DELETE /files/key-1', { status: 204 });
  await pressControl('button', /Order on/);
  fireEvent(await screen.findByTestId('pdf'), 'error');

  await pressControl('button', 'Get it again');

  await screen.findByTestId('pdf');
  expect(fakeApi.listWrites().map(({ route }) => route)).toContain('DELETE /files/key-1');
  expect(device.files.download).toHaveBeenCalledTimes(2);
});
