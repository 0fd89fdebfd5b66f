import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment } from 'react';
import Card from '../../components/Card';
import CaseLoader from '../../components/CaseLoader';
import DetailRow from '../../components/DetailRow';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import SectionHeading from '../../components/SectionHeading';
import StackHeader from '../../components/StackHeader';
import { buildCaseFieldSections } from './caseFieldSections';

const CaseFieldsScreen = ({ navigation, route }) => (
  <CaseLoader caseId={route.params.caseId}>
    {(courtCase) => (
      <Screen
        header={
          <StackHeader
            title="Case details"
            actions={
              courtCase.role === 'owner' && (
                <IconButton icon={Pencil} label="Edit case" onPress={() => navigation.navigate('EditCase', { caseId: courtCase.id })} />
              )
            }
          />
        }>
        <ScrollBody layout="list">
          {buildCaseFieldSections(courtCase).map(({ title, fields }) => (
            <Fragment key={title}>
              <SectionHeading title={title} />
              <Card>
                {fields.map(({ label, value }) => (
                  <DetailRow key={label} label={label} value={value} />
                ))}
              </Card>
            </Fragment>
          ))}
        </ScrollBody>
      </Screen>
    )}
  </CaseLoader>
);

export default CaseFieldsScreen;
