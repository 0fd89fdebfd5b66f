import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildCase } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/renderApp';

const SHARE = { id: 'share-1', kind: 'advocate', granteeEmail: 'arjun@example.com', createdAt: '2026-12-18T05:00:00Z' };

const openShareTab = async () => {
  const result = await renderApp({ cases: [buildCase({ shares: [SHARE] })] });
  await pressControl('button', /O\.S\. 448\/2022/);
  await pressControl('tab', 'Share');
  await screen.findByRole('heading', { name: 'Fellow advocates' });
  return result;
};

const enterEmail = async (email) => {
  await pressControl('button', 'Share with an advocate');
  fireEvent.changeText(await screen.findByLabelText('Advocate’s email'), email);
};

describe('ShareTab', () => {
  it('disables sharing and revoking offline and gives the reason', async () => {
    const { device } = await openShareTab();

    await act(async () => device.network.setOnline(false));

    expect(screen.getByText('Offline. Connect to share this case or revoke a share.')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^(Share with|Create client link|Revoke)/, disabled: true })).toHaveLength(3);
  });

  it('rejects the advocate’s own email', async () => {
    await openShareTab();
    await enterEmail('Meera@example.com');

    await pressControl('button', 'Share');

    expect(await screen.findByText('This is your own email. Enter the other advocate’s.')).toBeOnTheScreen();
  });

  it('keeps the typed email when the request fails', async () => {
    await openShareTab();
    await enterEmail('farah@example.com');

    await pressControl('button', 'Share');

    await screen.findByText('Offline. Check your connection and try again.');
    expect(screen.getByDisplayValue('farah@example.com')).toBeOnTheScreen();
  });

  it('asks before it discards a typed email', async () => {
    await openShareTab();
    await enterEmail('farah@');

    await pressControl('button', 'Close');

    expect(await screen.findByRole('heading', { name: 'Close without sharing?' })).toBeOnTheScreen();
  });
});
