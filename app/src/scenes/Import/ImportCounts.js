import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Stack from '../../components/Stack';

const ImportCounts = ({ counts, rejectedCount }) => {
  const figures = [
    { label: 'New', count: counts.createdCount, color: 'primary' },
    { label: 'Updated', count: counts.updatedCount, color: 'primary' },
    { label: 'Unchanged', count: counts.unchangedCount, color: 'text' },
    { label: 'Rejected', count: rejectedCount, color: 'accent' },
  ];
  return (
    <Surface>
      {figures.map(({ label, count, color }) => (
        <Stack key={label} accessible aria-label={`${label}: ${count}`}>
          <AppText variant="title" color={count > 0 ? color : 'textMuted'} align="center">
            {count}
          </AppText>
          <AppText variant="small" color="textMuted" align="center">
            {label}
          </AppText>
        </Stack>
      ))}
    </Surface>
  );
};

const Surface = styled(Card)`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 8px;
`;

export default ImportCounts;
