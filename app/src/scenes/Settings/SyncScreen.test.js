import { act, screen } from '@testing-library/react-native';
import { buildCase } from '../../../test/factories';
import { attachFile } from '../../../test/files';
import { pressControl, renderApp } from '../../../test/renderApp';

it('leads from a failed upload to the files of its case', async () => {
  const { account } = await renderApp({ cases: [buildCase()] });
  await act(() => attachFile(account));
  await pressControl('tab', 'Settings');
  await pressControl('button', /1 file not synced yet/);

  await pressControl('button', /O\.S\. 448\/2022 · Upload failed/);

  expect(await screen.findByRole('tab', { name: 'Files', selected: true })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Notify client' })).toBeNull();
});
