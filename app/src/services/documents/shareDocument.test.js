import { createTestAccount } from '../../../test/account';
import { createFakeDevice } from '../../../test/fakeDevice';
import { listFileNames } from '../../../test/files';
import { removeAccountFromDevice } from '../session';
import { sharePdf } from './shareDocument';

const DIRECTORY = 'accounts/user-1/documents';

const createAccount = () => {
  const device = createFakeDevice({
    pdfBuilder: { build: jest.fn(({ html, path }) => device.files.write(path, html)) },
    shareSheet: { shareFile: jest.fn() },
  });
  return createTestAccount({ device });
};

it('shares the PDF from the account’s directory under a safe name', async () => {
  const account = await createAccount();

  await sharePdf(account, { kind: 'report', name: '../../O.S. 448/2022', html: '' });

  expect(account.device.shareSheet.shareFile).toHaveBeenCalledWith({ path: `${DIRECTORY}/report/O.S. 448-2022.pdf`, mime: 'application/pdf' });
});

it('keeps only the latest document of each kind', async () => {
  const account = await createAccount();

  await sharePdf(account, { kind: 'report', name: 'First', html: '' });
  await sharePdf(account, { kind: 'list', name: 'Second', html: '' });
  await sharePdf(account, { kind: 'report', name: 'Third', html: '' });

  const paths = ['report/First.pdf', 'list/Second.pdf', 'report/Third.pdf'];
  expect(await Promise.all(paths.map((path) => account.device.files.exists(`${DIRECTORY}/${path}`)))).toEqual([false, true, true]);
});

it('starts a build only after the previous one has ended, even in failure', async () => {
  const account = await createAccount();
  const events = [];
  account.device.pdfBuilder.build.mockImplementation(async ({ html }) => {
    events.push(`start ${html}`);
    await new Promise(setImmediate);
    events.push(`end ${html}`);
    throw new Error('conversion failed');
  });

  await Promise.allSettled(['list', 'report'].map((kind) => sharePdf(account, { kind, name: kind, html: kind })));

  expect(events).toEqual(['start list', 'end list', 'start report', 'end report']);
});

describe('a PDF that is finished after sign-out', () => {
  const signOutDuringBuild = async () => {
    const account = await createAccount();
    const { pdfBuilder, files } = account.device;
    pdfBuilder.build.mockImplementation(({ html, path }) => removeAccountFromDevice(account).then(() => files.write(path, html)));
    await sharePdf(account, { kind: 'report', name: 'Report', html: '' });
    return account.device;
  };

  it('is not offered to the next user', async () => {
    const { shareSheet } = await signOutDuringBuild();

    expect(shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it('does not stay on the phone', async () => {
    const device = await signOutDuringBuild();

    expect(listFileNames(device)).toEqual([]);
  });
});
