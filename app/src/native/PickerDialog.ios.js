import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal } from 'react-native';
import styled from 'styled-components/native';
import Button from '../components/Button';
import Sheet from '../components/Sheet';

const PickerDialog = ({ mode, initialDate, onConfirm, onCancel }) => {
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <Sheet title={`Select a ${mode}`} footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />} onClose={onCancel}>
        <Wheels mode={mode} display="spinner" value={selectedDate} onValueChange={(event, date) => setSelectedDate(date)} />
      </Sheet>
    </Modal>
  );
};

const Wheels = styled(NativeDateTimePicker)`
  align-self: center;
`;

export default PickerDialog;
