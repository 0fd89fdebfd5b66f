import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { buildCase, buildHearing } from '../../../test/factories';
import { pressControl } from '../../../test/renderApp';
import { renderSignedIn } from '../../../test/renderSignedIn';
import AppProviders from '../../AppProviders';
import ToastHost from '../../components/ToastHost';
import MissingHistoryButton from './MissingHistoryButton';

const renderButton = (courtCase) =>
  renderSignedIn(
    <AppProviders>
      <NavigationContainer>
        <MissingHistoryButton courtCase={courtCase} />
      </NavigationContainer>
      <ToastHost />
    </AppProviders>,
    { cases: [courtCase] }
  );

it('fetches the history of an imported case from the source of the server', async () => {
  const { fakeApi } = await renderButton(buildCase({ lastHearingDate: '2024-11-26' }));
  fakeApi.setResponse('POST /cases/case-1/refresh', { data: buildCase() });

  await pressControl('button', 'Get hearing history');

  expect(await screen.findByText('Up to date with eCourts.')).toBeOnTheScreen();
});

it.each([
  ['an own case', {}, 1],
  ['a shared case', { role: 'advocate' }, 0],
  ['a masked case', { petitioner: 'XXXXXXX', respondent: 'XXXXXXX' }, 0],
  ['a complete case', { hearings: [buildHearing()] }, 0],
])('offers Get all business only where it can add some: %s', async (description, caseFields, expectedButtonCount) => {
  await renderButton(buildCase({ hearings: [buildHearing({ business: '', isBusinessFetched: false })], ...caseFields }));

  expect(screen.queryAllByRole('button', { name: 'Get all business' })).toHaveLength(expectedButtonCount);
});
