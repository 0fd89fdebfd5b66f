import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { buildCase, buildHearing, buildUser } from '../../../test/factories';
import { buildCasePage } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressControl, renderApp } from '../../../test/renderApp';

const REFRESH_ROUTE = 'POST /cases/case-1/refresh';
const RESULT_MESSAGE = { type: 'result', pageHtml: '<table></table>', businessDates: [] };
const USER_WITHOUT_SOURCE = buildUser({ capabilities: { courtSource: false } });

const FakeWebView = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => ({ injectJavaScript: () => {} }));
  return <View testID="web-view" {...props} />;
};

const openCase = async ({ user } = {}) => {
  const app = await renderApp({ user, cases: [buildCase()], device: createFakeDevice({ views: { WebView: FakeWebView } }) });
  await userEvent.press(await screen.findByText('O.S. 448/2022'));
  await screen.findByRole('button', { name: 'Case menu' });
  return app;
};

const findWebView = () => screen.findByTestId('web-view', { includeHiddenElements: true });

const postMessage = async (message) => {
  fireEvent(await findWebView(), 'loadEnd');
  fireEvent(await findWebView(), 'message', JSON.stringify(message));
};

it('offers the portal when the source is down', async () => {
  const { fakeApi } = await openCase();
  fakeApi.setResponse(REFRESH_ROUTE, { data: buildCase({ syncError: 'unavailable' }) });

  await pressControl('button', 'Refresh');
  await pressControl('button', 'Check on eCourts');

  expect(await screen.findByRole('heading', { name: 'eCourts website' })).toBeOnTheScreen();
});

it('opens the portal when the server lost its source after the last sync', async () => {
  const { fakeApi } = await openCase();
  fakeApi.setResponse(REFRESH_ROUTE, { data: buildCase() });
  fakeApi.setResponse('GET /me', { data: USER_WITHOUT_SOURCE });

  await pressControl('button', 'Refresh');

  expect(await screen.findByRole('heading', { name: 'eCourts website' })).toBeOnTheScreen();
});

it('says that a page was not recognised', async () => {
  const { fakeApi } = await openCase({ user: USER_WITHOUT_SOURCE });
  fakeApi.setResponse(REFRESH_ROUTE, { status: 422, data: { code: 'page_not_recognized', detail: 'Peshi could not read this eCourts page.' } });
  await pressControl('button', 'Refresh');

  await postMessage(RESULT_MESSAGE);

  expect(await screen.findByText('Peshi could not read this eCourts page. What you saved is kept.')).toBeOnTheScreen();
});

it('sends the same page again after a network error, without another CAPTCHA', async () => {
  const { fakeApi } = await openCase({ user: USER_WITHOUT_SOURCE });
  await pressControl('button', 'Refresh');
  await postMessage(RESULT_MESSAGE);
  const retryButton = await screen.findByText('Retry');
  fakeApi.setResponse(REFRESH_ROUTE, { data: buildCase() });

  await userEvent.press(retryButton);

  expect(await screen.findByText('Up to date with eCourts.')).toBeOnTheScreen();
});

it('returns to Add case with its usual error when the portal does not know the CNR', async () => {
  const { fakeApi } = await renderApp({ user: USER_WITHOUT_SOURCE, device: createFakeDevice({ views: { WebView: FakeWebView } }) });
  fakeApi.setResponse('POST /cases/preview', { status: 404, data: { code: 'cnr_not_found' } });
  await pressControl('button', 'Add case by CNR');
  fireEvent.changeText(await screen.findByLabelText('CNR number'), 'KAZZ010004482022');

  await postMessage({ ...RESULT_MESSAGE, pageHtml: 'This Case Code does not exists' });

  expect(await screen.findByText('No case found for this CNR')).toBeOnTheScreen();
});

describe('a page that is saved while another screen is open', () => {
  /** Returns the function that delivers the server's response. */
  const startRefresh = async ({ fakeApi }) => {
    let resolveResponse;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    fakeApi.setResponse(REFRESH_ROUTE, () => response);
    await pressControl('button', 'Refresh');
    await postMessage(RESULT_MESSAGE);
    await screen.findByText('Reading the page');
    return () =>
      act(async () => {
        resolveResponse({ data: buildCase() });
        await jest.advanceTimersByTimeAsync(0);
      });
  };

  it('finishes when the user returns from a notification', async () => {
    const app = await openCase({ user: USER_WITHOUT_SOURCE });
    const deliverResponse = await startRefresh(app);
    await act(async () => app.device.pushGateway.press({ caseId: 'case-1' }));
    await deliverResponse();

    await pressControl('button', 'Back');

    expect(await screen.findByText('Up to date with eCourts.')).toBeOnTheScreen();
  });

  it('does nothing after the user has left the portal', async () => {
    const deliverResponse = await startRefresh(await openCase({ user: USER_WITHOUT_SOURCE }));
    await pressControl('button', 'Back');

    await deliverResponse();

    expect(screen.queryByText('Up to date with eCourts.')).toBeNull();
    expect(await screen.findByRole('button', { name: 'Case menu' })).toBeOnTheScreen();
  });
});

describe('the check of Date awaited cases', () => {
  const startCheck = async () => {
    const device = createFakeDevice({ views: { WebView: FakeWebView } });
    const app = await renderApp({ cases: [buildCase({ nextHearing: '2024-12-02' })], device });
    fireEvent.press(await screen.findByText('Date awaited 1'));
    await pressControl('button', 'Check on eCourts');
    return app;
  };

  it('lists an unchecked case as skipped', async () => {
    await startCheck();

    await pressControl('button', 'Skip');

    expect(await screen.findByText('Skipped')).toBeOnTheScreen();
  });

  it('lists the saved date of a case that is skipped during its business fetch', async () => {
    const { fakeApi } = await startCheck();
    const updatedCase = buildCase({ nextHearing: '2099-01-12', hearings: [buildHearing({ date: '2024-12-02', isBusinessFetched: false })] });
    fakeApi.setResponse(REFRESH_ROUTE, { data: updatedCase });
    fakeApi.setResponse('GET /cases', { data: buildCasePage({ cases: [updatedCase] }) });
    await postMessage({ ...RESULT_MESSAGE, businessDates: ['02-12-2024'] });
    await screen.findByText('Getting the latest business');

    await pressControl('button', 'Skip');

    expect(await screen.findByText('Next date Mon, 12 Jan 2099')).toBeOnTheScreen();
  });
});
