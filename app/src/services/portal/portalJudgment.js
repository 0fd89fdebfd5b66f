import { PortalError } from '../../utils/PortalError';
import { previewCase } from '../cases';
import { saveJudgmentPdf } from '../judgments';
import { saveCasePage } from './portal';

export const fetchPortalJudgment = async (account, { courtCase, judgmentId, visit }) => {
  const judgment = courtCase.judgments.find(({ id }) => id === judgmentId);
  if (!judgment) throw new PortalError('order_without_link');
  // Both calls refuse another case's page, whose orders must not be saved as this case's.
  if (courtCase.role === 'owner') await saveCasePage(account, courtCase.id, visit);
  else await previewCase(account, { cnr: courtCase.cnr, pageHtml: visit.pageHtml });
  visit.reportProgress({ step: 'order' });
  await saveJudgmentPdf(account, { caseId: courtCase.id, judgmentId, base64: await visit.page.fetchOrderBase64(judgment) });
};
