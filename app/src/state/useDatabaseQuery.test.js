import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { storeCases } from '../../test/account';
import { buildCase } from '../../test/factories';
import { renderSignedIn } from '../../test/renderSignedIn';
import { getCase } from '../database/cases';
import { useDatabaseQuery } from './useDatabaseQuery';

const Stage = ({ queryFunction = getCase, caseId }) => {
  const { data, error } = useDatabaseQuery(queryFunction, { caseId }, ['cases']);
  return <Text testID="stage">{error?.message ?? data?.stage}</Text>;
};

const createControlledQuery = () => {
  const resolvers = {};
  return {
    queryFunction: (database, { caseId }) => new Promise((resolve) => (resolvers[caseId] = resolve)),
    resolveQuery: (caseId, stage) => act(async () => resolvers[caseId]({ stage })),
  };
};

it('runs again when its table changes', async () => {
  const { account } = await renderSignedIn(<Stage caseId="case-1" />, { cases: [buildCase({ stage: 'Evidence' })] });

  await act(async () => storeCases(account, [buildCase({ stage: 'Arguments' })]));

  expect(screen.getByTestId('stage')).toHaveTextContent('Arguments');
});

it('keeps the previous data while new params load', async () => {
  const { queryFunction, resolveQuery } = createControlledQuery();
  await renderSignedIn(<Stage queryFunction={queryFunction} caseId="case-1" />);
  await resolveQuery('case-1', 'Evidence');

  screen.rerender(<Stage queryFunction={queryFunction} caseId="case-2" />);

  expect(screen.getByTestId('stage')).toHaveTextContent('Evidence');
});

it('ignores an outdated result that arrives last', async () => {
  const { queryFunction, resolveQuery } = createControlledQuery();
  await renderSignedIn(<Stage queryFunction={queryFunction} caseId="case-1" />);
  await screen.rerenderAsync(<Stage queryFunction={queryFunction} caseId="case-2" />);

  await resolveQuery('case-2', 'Arguments');
  await resolveQuery('case-1', 'Evidence');

  expect(screen.getByTestId('stage')).toHaveTextContent('Arguments');
});

it('shows a result although its table changed while the query ran', async () => {
  const { queryFunction, resolveQuery } = createControlledQuery();
  const firstRunOnly = jest.fn(() => new Promise(() => {})).mockImplementationOnce(queryFunction);
  const { account } = await renderSignedIn(<Stage queryFunction={firstRunOnly} caseId="case-1" />);
  await act(async () => storeCases(account, [buildCase()]));

  await resolveQuery('case-1', 'Evidence');

  expect(screen.getByTestId('stage')).toHaveTextContent('Evidence');
});

it('runs once more for all the changes made while it ran', async () => {
  const { queryFunction, resolveQuery } = createControlledQuery();
  const countedQuery = jest.fn(queryFunction);
  const { account } = await renderSignedIn(<Stage queryFunction={countedQuery} caseId="case-1" />);
  for (const stage of ['Arguments', 'Orders']) await act(async () => storeCases(account, [buildCase({ stage })]));

  await resolveQuery('case-1', 'Evidence');

  expect(countedQuery).toHaveBeenCalledTimes(2);
});

it('reports a failed query', async () => {
  await renderSignedIn(<Stage queryFunction={jest.fn().mockRejectedValue(new Error('disk I/O error'))} />);

  expect(screen.getByTestId('stage')).toHaveTextContent('disk I/O error');
});
