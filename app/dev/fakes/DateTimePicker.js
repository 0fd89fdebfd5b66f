import { useState } from 'react';
import { Modal } from 'react-native';
import SystemDialog from '../phone/SystemDialog';

const DateTimePicker = ({ mode, value, onClose }) => {
  const [selectedValue, setSelectedValue] = useState(value);
  const cancelSelection = () => onClose(null);
  return (
    <Modal transparent onRequestClose={cancelSelection}>
      <SystemDialog
        title={`Select a ${mode}`}
        cancelLabel="Cancel"
        confirmLabel="OK"
        onCancel={cancelSelection}
        onConfirm={() => onClose(selectedValue)}>
        <input
          type={mode}
          aria-label={`Selected ${mode}`}
          required
          value={selectedValue}
          onChange={(event) => setSelectedValue(event.target.value)}
        />
      </SystemDialog>
    </Modal>
  );
};

export default DateTimePicker;
