import { act, screen } from '@testing-library/react-native';
import { buildAttachment, buildCase } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/renderApp';
import { deleteAttachment } from '../../services/attachments';
import { saveNoteDraft } from '../../services/notes';

it('warns that signing out loses a draft note', async () => {
  const { account } = await renderApp({ cases: [buildCase()] });
  await saveNoteDraft(account, { caseId: 'case-1', hearingDate: '2026-11-24', text: 'Cross PW2', baseText: '' });
  await pressControl('tab', 'Settings');

  await pressControl('button', 'Sign out');

  expect(await screen.findByText(/1 draft note that you have not saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out anyway' })).toBeOnTheScreen();
});

it('counts the unsent deletion of a file', async () => {
  const { account } = await renderApp({ cases: [buildCase({ attachments: [buildAttachment()] })] });
  await act(() => deleteAttachment(account, { attachmentId: 'attachment-1' }));
  await pressControl('tab', 'Settings');

  await pressControl('button', 'Sign out');

  expect(await screen.findByText('1 change not synced yet')).toBeOnTheScreen();
});
