import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import styled from 'styled-components/native';
import AppText from '../../components/AppText';
import CompactHeader from '../../components/CompactHeader';
import LinkButton from '../../components/LinkButton';
import Stack from '../../components/Stack';
import { formatCaseNumber, formatShortCaseTitle, formatCourt, hasNamedParty } from '../../utils/caseText';
import { toTitleCase } from '../../utils/courtText';
import { joinParts } from '../../utils/text';
import CaseMenuButton from './CaseMenuButton';
import CaseReportButton from './CaseReportButton';
import RefreshCaseButton from './RefreshCaseButton';

const formatReference = (courtCase) =>
  joinParts([
    formatCaseNumber(courtCase),
    courtCase.officeFileNumber && `File ${courtCase.officeFileNumber}`,
    courtCase.representedParty && `For ${courtCase.representedParty}`,
    hasNamedParty(courtCase) && courtCase.label,
  ]);

const CaseHeader = ({ courtCase, isExpanded }) => {
  const navigation = useNavigation();
  const titles = isExpanded ? {} : { title: formatCaseNumber(courtCase), subtitle: formatShortCaseTitle(courtCase) };

  const actions = (
    <>
      {courtCase.role === 'owner' && Boolean(courtCase.cnr) && <RefreshCaseButton courtCase={courtCase} />}
      {courtCase.isFetched && <CaseReportButton courtCase={courtCase} />}
      <CaseMenuButton courtCase={courtCase} />
    </>
  );

  return (
    <>
      <CompactHeader {...titles} actions={actions} />
      {isExpanded && (
        <Summary>
          <AppText variant="smallBold" color="onHeaderMuted" numberOfLines={2}>
            {formatReference(courtCase)}
          </AppText>
          <AppText variant="heading" color="onHeader" role="heading" numberOfLines={3}>
            {formatShortCaseTitle(courtCase)}
          </AppText>
          <Stack horizontal gap={12}>
            <Stack fill>
              <AppText variant="small" color="onHeaderMuted" numberOfLines={1}>
                {formatCourt({ ...courtCase, court: toTitleCase(courtCase.court) })}
              </AppText>
            </Stack>
            <LinkButton
              label="Details"
              color="onHeader"
              trailingIcon={ChevronRight}
              onPress={() => navigation.navigate('CaseFields', { caseId: courtCase.id })}
            />
          </Stack>
        </Summary>
      )}
    </>
  );
};

const Summary = styled.View`
  gap: 2px;
  padding: 0 16px 8px;
`;

export default CaseHeader;
