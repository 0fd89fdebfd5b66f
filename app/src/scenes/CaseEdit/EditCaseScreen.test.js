import { act, screen, userEvent } from '@testing-library/react-native';
import { storeCases } from '../../../test/account';
import { buildCase } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/renderApp';
import { getCase } from '../../database/cases';

const typeLabelAndPullRemarks = async () => {
  const { account } = await renderApp({ cases: [buildCase()] });
  await pressControl('button', /O\.S\. 448\/2022/);
  await pressControl('button', 'Case menu');
  await pressControl('menuitem', /Edit case/);
  await userEvent.paste(await screen.findByLabelText('Label'), 'Partition suit');
  await act(async () => storeCases(account, [buildCase({ remarks: 'Fee due' })]));
  return account;
};

describe('when another phone edits the case while the form is open', () => {
  it('saves both edits', async () => {
    const { database } = await typeLabelAndPullRemarks();

    await pressControl('button', 'Save');

    await screen.findByText('Case saved.');
    expect(await getCase(database, { caseId: 'case-1' })).toMatchObject({ label: 'Partition suit', remarks: 'Fee due' });
  });

  it('still asks before leaving with unsaved changes', async () => {
    await typeLabelAndPullRemarks();

    await pressControl('button', 'Back');

    expect(await screen.findByText('Save your changes?')).toBeOnTheScreen();
  });
});
