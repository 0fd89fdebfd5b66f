import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

// The library's component opens the dialog again, resetting the selection, whenever a callback prop changes.
const PickerDialog = ({ mode, initialDate, onConfirm, onCancel }) => {
  const initialTimestamp = initialDate.getTime();
  const handleValueChange = useEffectEvent((event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(initialTimestamp),
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, initialTimestamp]);

  return null;
};

export default PickerDialog;
