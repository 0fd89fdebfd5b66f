import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to the react-hook-form field `name`. `normalize` rewrites the text as it is typed or pasted. */
const FormTextField = ({ control, name, normalize = (text) => text, ...textFieldProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={(text) => field.onChange(normalize(text))}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
};

export default FormTextField;
