import { formatCaseNumber, formatPartyName } from '../../utils/caseText';
import { formatDate, formatInstant } from '../../utils/dates';

const listParties = (label, names) =>
  names.map((name, index) => ({ label: names.length > 1 ? `${label} ${index + 1}` : label, value: formatPartyName(name) }));

/** Returns every header field that has a value, as sections of `{ title, fields: [{ label, value }] }`. */
export const buildCaseFieldSections = (courtCase) => {
  const sections = {
    Case: [
      { label: 'CNR', value: courtCase.cnr },
      { label: 'Case number', value: courtCase.isFetched && formatCaseNumber(courtCase) },
      { label: 'Status', value: courtCase.status === 'disposed' ? 'Disposed' : 'Pending' },
      { label: 'Stage', value: courtCase.stage },
      { label: 'Filed', value: courtCase.filingDate && formatDate(courtCase.filingDate) },
      { label: 'Last hearing', value: courtCase.lastHearingDate && formatDate(courtCase.lastHearingDate) },
      { label: 'Decided', value: courtCase.decisionDate && formatDate(courtCase.decisionDate) },
      { label: 'Disposal', value: courtCase.disposal },
      { label: 'FIR', value: courtCase.fir },
      { label: 'Acts', value: courtCase.acts.join('\n') },
    ],
    Office: [
      { label: 'Label', value: courtCase.label },
      { label: 'File number', value: courtCase.officeFileNumber },
      { label: 'Appearing for', value: courtCase.representedParty },
      { label: 'Remarks', value: courtCase.remarks },
    ],
    Court: [
      { label: 'Court', value: courtCase.court },
      { label: 'Establishment', value: courtCase.establishment },
      { label: 'District', value: courtCase.district },
      { label: 'State', value: courtCase.state },
      { label: courtCase.isImportOnly ? 'Imported' : 'Last checked', value: courtCase.lastSyncedAt && formatInstant(courtCase.lastSyncedAt) },
    ],
    Parties: [
      ...listParties('Petitioner', [courtCase.petitioner, ...courtCase.additionalPetitioners]),
      ...listParties('Respondent', [courtCase.respondent, ...courtCase.additionalRespondents]),
      { label: 'Advocates', value: courtCase.advocates.join('\n') },
    ],
  };

  return Object.entries(sections)
    .map(([title, fields]) => ({ title, fields: fields.filter((field) => field.value) }))
    .filter((section) => section.fields.length > 0);
};
