import { waitFor } from '@testing-library/react-native';
import { createTestAccount } from '../../test/account';
import { buildCase, buildJudgment } from '../../test/factories';
import { acceptUploads } from '../../test/files';
import { listSendableFiles } from '../database/localFiles';
import { loadJudgmentPdf, saveJudgmentPdf } from './judgments';

const IDS = { caseId: 'case-1', judgmentId: 'judgment-1' };
const PDF_BASE64 = 'JVBERi0xLjQ=';

const createAccountWithPortalPdf = async (role) => {
  const account = await createTestAccount({ cases: [buildCase({ role, judgments: [buildJudgment()] })] });
  await saveJudgmentPdf(account, { ...IDS, base64: PDF_BASE64 });
  return account;
};

it('opens a PDF from the portal without the server', async () => {
  const account = await createAccountWithPortalPdf('owner');

  const path = await loadJudgmentPdf(account, IDS);

  expect(account.device.files.contents.get(path)).toBe(PDF_BASE64);
});

it("uploads the owner's PDF from the portal", async () => {
  const { device, sync } = await createAccountWithPortalPdf('owner');
  acceptUploads(device);

  sync.setOnline(true);
  await sync.syncNow();

  const expectedUrl = 'https://api.peshi.test/cases/case-1/judgments/judgment-1/file';
  await waitFor(() => expect(device.files.upload.mock.calls).toMatchObject([[{ url: expectedUrl }]]));
});

it("does not queue a fellow advocate's PDF from the portal", async () => {
  const { database } = await createAccountWithPortalPdf('advocate');

  expect(await listSendableFiles(database)).toEqual([]);
});
