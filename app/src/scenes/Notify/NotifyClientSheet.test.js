import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAdjournment, buildCase, buildClient, buildUser } from '../../../test/factories';
import { buildCasePage } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressControl, renderApp } from '../../../test/renderApp';

const MESSAGES_ROUTE = 'POST /cases/case-1/messages';
const TEXT = 'Your case O.S. 448/2022 before Principal Civil Judge is listed on Mon, 12 Jan 2099. - Adv. Meera Rao';
const CASE = buildCase({ nextHearing: '2099-01-12', clients: [buildClient()] });
const MESSAGE = { id: 'message-1', clientId: 'client-1', channel: 'sms', auto: false, status: 'sent', sentAt: '2026-11-24T12:42:00Z' };

const openSheet = async ({ courtCase = CASE, user } = {}) => {
  const device = createFakeDevice({ links: { openSms: jest.fn(), openWhatsApp: jest.fn() } });
  const result = await renderApp({ cases: [courtCase], device, user });
  await pressControl('button', /O\.S\. 448\/2022/);
  const notifyButton = await screen.findByRole('button', { name: 'Notify client' });
  await act(async () => fireEvent.press(notifyButton));
  return result;
};

const setServerCase = (fakeApi, changes) => fakeApi.setResponse('GET /cases', { data: buildCasePage({ cases: [{ ...CASE, ...changes }] }) });

const listRequestBodies = (fakeApi) => fakeApi.requests.filter(({ route }) => route === MESSAGES_ROUTE).map(({ body }) => body);

describe('NotifyClientSheet', () => {
  it('sends the previewed date, text and recipient for the server to compare', async () => {
    const { fakeApi } = await openSheet();
    fakeApi.setResponse(MESSAGES_ROUTE, { status: 201, data: MESSAGE });
    setServerCase(fakeApi, { messages: [MESSAGE] });

    await pressControl('button', 'Send');

    await screen.findByText('SMS sent · 24 Nov, 6:12 pm');
    expect(listRequestBodies(fakeApi)).toMatchObject([
      { clientId: 'client-1', channel: 'sms', expectedNextHearing: '2099-01-12', expectedText: TEXT, expectedRecipient: '9000000001' },
    ]);
  });

  it('opens from a failed automated SMS, on the client who was not texted', async () => {
    const clients = [buildClient(), buildClient({ id: 'client-2', name: 'Ravi Shetty', mobile: '9000000002' })];
    const failedMessage = { ...MESSAGE, clientId: 'client-2', auto: true, status: 'failed', sentAt: '2099-01-11T12:30:00Z' };
    await renderApp({ cases: [{ ...CASE, clients, messages: [failedMessage] }] });
    await pressControl('button', /SMS failed/);

    await pressControl('button', /Tell Ravi Shetty the date/);

    expect(await screen.findByText('+91 90000 00002')).toBeOnTheScreen();
  });

  it('opens from the case menu while the date is in conflict', async () => {
    const adjournment = buildAdjournment({ hearingDate: '2026-12-01', nextDate: '2099-01-20', replacedCourtDate: '2026-12-01' });
    await renderApp({ cases: [{ ...CASE, lastHearingDate: null, adjournments: [adjournment] }] });
    await pressControl('button', /Two dates/);
    await pressControl('button', 'Case menu');

    await pressControl('menuitem', 'Notify client');

    expect(await screen.findByText(/: date to be confirmed/)).toBeOnTheScreen();
  });

  it('previews the new date when the server rejects the old one', async () => {
    const { fakeApi } = await openSheet();
    fakeApi.setResponse(MESSAGES_ROUTE, { status: 409, data: { code: 'date_changed', detail: 'The next date has changed.' } });
    setServerCase(fakeApi, { nextHearing: '2099-01-13' });

    await pressControl('button', 'Send');

    await screen.findByText('The next date has changed.');
    expect(await screen.findByText(/is listed on Tue, 13 Jan 2099/)).toBeOnTheScreen();
  });

  it('retries with the same message id after a lost response', async () => {
    const { fakeApi } = await openSheet();
    await pressControl('button', 'Send');
    await screen.findByText('Offline. Check your connection and try again.');
    fakeApi.setResponse(MESSAGES_ROUTE, { data: MESSAGE });
    setServerCase(fakeApi, { messages: [MESSAGE] });

    await pressControl('button', 'Send');

    await screen.findByText('SMS sent');
    const [firstBody, secondBody] = listRequestBodies(fakeApi);
    expect(secondBody.id).toBe(firstBody.id);
  });

  it('returns to SMS when the chosen client has no email', async () => {
    const clients = [buildClient({ email: 'lakshmi@example.com' }), buildClient({ id: 'client-2', name: 'Ravi Kumar', mobile: '9000000002' })];
    await openSheet({ courtCase: { ...CASE, clients } });
    await pressControl('tab', 'Email');

    await pressControl('button', /lakshmi@example\.com/);
    await pressControl('menuitem', /Ravi Kumar/);

    expect(await screen.findByRole('tab', { name: 'SMS' })).toBeSelected();
    expect(screen.getByRole('tab', { name: 'Email' })).toBeDisabled();
  });

  it('opens the client’s form to add an email', async () => {
    await openSheet();

    await pressControl('button', 'Add email');

    expect(await screen.findByDisplayValue('Lakshmi Devi')).toBeOnTheScreen();
  });

  it('disables Send offline and gives the reason', async () => {
    const { device } = await openSheet();

    await act(async () => device.network.setOnline(false));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText('Offline. Connect to send with Peshi.')).toBeOnTheScreen();
  });

  it('opens the SMS app when the server has no gateway', async () => {
    const { device } = await openSheet({ user: buildUser({ capabilities: { sms: false } }) });

    await pressControl('button', 'Send from my own SMS app');

    await waitFor(() => expect(device.links.openSms).toHaveBeenCalledWith('9000000001', TEXT));
  });

  it('opens WhatsApp with the previewed text', async () => {
    const { device } = await openSheet();

    await pressControl('button', 'Send from my own WhatsApp');

    await waitFor(() => expect(device.links.openWhatsApp).toHaveBeenCalledWith('9000000001', TEXT));
  });
});
