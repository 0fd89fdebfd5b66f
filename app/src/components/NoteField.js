import { useController } from 'react-hook-form';
import { formatNoteCounter } from '../utils/textSchemas';
import TextField from './TextField';

/** The input of the form field `noteText`. It has no `maxLength`, which would silently truncate a paste. */
const NoteField = ({ control, draft, showCounter = false, ...textFieldProps }) => {
  const { field, fieldState } = useController({ control, name: 'noteText' });

  const changeText = (text) => {
    field.onChange(text);
    draft.storeText(text);
  };

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      counter={showCounter || fieldState.invalid ? formatNoteCounter(field.value) : undefined}
      multiline
      autoCapitalize="sentences"
      onChangeText={changeText}
      {...textFieldProps}
    />
  );
};

export default NoteField;
