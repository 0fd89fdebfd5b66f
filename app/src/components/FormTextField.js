import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to the react-hook-form field `name`. With `onNext` the return key reads Next and keeps the keyboard open. */
const FormTextField = ({ control, name, onNext, ...textFieldProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...textFieldProps}
    />
  );
};

export default FormTextField;
