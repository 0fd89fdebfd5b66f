import { memo } from 'react';
import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import PartiesLine from '../../components/PartiesLine';
import Stack from '../../components/Stack';
import { formatCaseNumber } from '../../utils/caseText';
import { joinParts } from '../../utils/text';
import JudgmentCard from './JudgmentCard';
import { formatJudgmentTitle, JUDGMENT_KINDS } from './judgmentKinds';

const JudgmentRow = ({ judgment }) => (
  <JudgmentCard judgment={judgment}>
    <Stack horizontal gap={8}>
      <CaseNumber variant="smallBold" color="primary" numberOfLines={1} ellipsizeMode="middle">
        {formatCaseNumber(judgment.courtCase)}
      </CaseNumber>
      <Badge {...JUDGMENT_KINDS[judgment.kind].badge} />
    </Stack>
    <PartiesLine courtCase={judgment.courtCase} />
    <AppText variant="small" color="textMuted" numberOfLines={1}>
      {joinParts([judgment.isOnPhone && 'On this phone', formatJudgmentTitle(judgment)])}
    </AppText>
  </JudgmentCard>
);

const CaseNumber = styled(AppText)`
  flex-shrink: 1;
`;

export default memo(JudgmentRow);
