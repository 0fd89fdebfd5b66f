import styled from 'styled-components/native';
import DatedCard from './DatedCard';
import Stack from './Stack';

const SkeletonRows = ({ rowCount = 6, gutter = 12 }) => (
  <Stack gap={8} accessible role="progressbar" aria-label="Loading" style={{ padding: gutter }}>
    {Array.from({ length: rowCount }, (_, index) => (
      <DatedCard key={index} leading={<Bar $width="28px" $height={40} />}>
        <Stack gap={10}>
          <Bar $width="35%" $height={11} />
          <Bar $width="85%" $height={14} />
          <Bar $width="60%" $height={11} />
        </Stack>
      </DatedCard>
    ))}
  </Stack>
);

const Bar = styled.View`
  width: ${({ $width }) => $width};
  height: ${({ $height }) => $height}px;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

export default SkeletonRows;
