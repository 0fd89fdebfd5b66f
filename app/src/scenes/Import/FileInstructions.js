import Smartphone from 'lucide-react-native/icons/smartphone';
import Table from 'lucide-react-native/icons/table';
import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Stack from '../../components/Stack';

const EXPORT_STEPS = [
  'Open the eCourts Services app and its menu.',
  'Tap Export to save My Cases as a file on this phone.',
  'Come back and choose that file. It is called myCases.txt.',
];

const FileInstructions = () => (
  <Stack gap={12}>
    <RowGroup>
      <ListRow leading={<IconTile icon={Smartphone} />} title="From the eCourts app" subtitle="With parties, dates and your notes" />
      <Card>
        <Stack gap={12} role="list">
          {EXPORT_STEPS.map((step, index) => (
            <Stack key={step} horizontal gap={12} accessible role="listitem">
              <StepMarker>
                <AppText variant="smallBold" color="onPrimary">
                  {index + 1}
                </AppText>
              </StepMarker>
              <Stack fill>
                <AppText>{step}</AppText>
              </Stack>
            </Stack>
          ))}
        </Stack>
      </Card>
    </RowGroup>
    <ListRow leading={<IconTile icon={Table} />} title="From your own list" subtitle="Any Excel, CSV or text file with CNRs" />
    <AppText variant="small" color="textMuted" align="center">
      You see the counts before importing. Your notes, clients and remarks are never overwritten.
    </AppText>
  </Stack>
);

const StepMarker = styled.View`
  min-width: 26px;
  min-height: 26px;
  margin: 0 7px;
  align-items: center;
  justify-content: center;
  border-radius: 13px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

export default FileInstructions;
