import { useState } from 'react';
import Button from '../../components/Button';
import DateField from '../../components/DateField';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollBody from '../../components/ScrollBody';
import SelectField from '../../components/SelectField';
import StackHeader from '../../components/StackHeader';
import { DIRECTORY_LEVELS, selectDirectoryOption } from '../../services/courtDirectory';
import { useOpenOverlay } from '../../state/overlays';
import DirectorySheet from './DirectorySheet';
import KindControl from './KindControl';

/** Starts from `route.params.lastSelection`, if any, since an advocate's courts are mostly in one building. */
const CourtPickerScreen = ({ navigation, route }) => {
  const openOverlay = useOpenOverlay();
  const [selection, setSelection] = useState({ kind: 'civil', ...route.params.lastSelection, court: null });
  const [date, setDate] = useState(route.params.date);

  const chooseOption = async (level) => {
    const option = await openOverlay(DirectorySheet, { level, selection, onOpenPortal: () => navigation.replace('PortalCauseList') });
    if (option) setSelection(selectDirectoryOption(selection, level, option));
  };

  return (
    <Screen header={<StackHeader title="Choose a court" />}>
      <ScrollBody>
        <KindControl value={selection.kind} onChange={(kind) => setSelection({ ...selection, kind })} />
        {DIRECTORY_LEVELS.map((level, index) => (
          <SelectField
            key={level.name}
            label={level.label}
            text={selection[level.name]?.name}
            placeholder="Choose"
            disabled={index > 0 && !selection[DIRECTORY_LEVELS[index - 1].name]}
            onPress={() => chooseOption(level)}
          />
        ))}
        <DateField label="Date" value={date} onChange={setDate} />
      </ScrollBody>
      <ScreenFooter>
        <Button label="Show cause list" fill disabled={!selection.court} onPress={() => navigation.replace('CourtCauseList', { selection, date })} />
      </ScreenFooter>
    </Screen>
  );
};

export default CourtPickerScreen;
