import { screen } from '@testing-library/react-native';
import { buildAdjournment, buildCase } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/renderApp';

it('restores the court’s date after the advocate’s own has passed', async () => {
  const adjournment = buildAdjournment({ kind: 'moved', hearingDate: '2024-12-02', nextDate: '2024-12-09', replacedCourtDate: '2099-01-12' });
  await renderApp({ cases: [buildCase({ lastHearingDate: null, nextHearing: '2099-01-12', adjournments: [adjournment] })] });
  await pressControl('button', /Two dates/);

  await pressControl('button', /eCourts shows Mon, 12 Jan 2099/);

  expect(await screen.findByText('From eCourts')).toBeOnTheScreen();
});
