import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { useUpdateUser, useUser } from '../state/session';
import { useFormAction } from '../state/useAction';
import Button from './Button';
import ErrorBanner from './ErrorBanner';
import FormTextField from './FormTextField';
import Sheet from './Sheet';

const NAME_SCHEMA = object({ name: string().trim().required('Enter your name.').max(100, 'Use 100 characters or fewer.') });

/** Edits the advocate's name, and closes with it once it is saved. */
const NameSheet = ({ onClose }) => {
  const user = useUser();
  const updateUser = useUpdateUser();
  const { control, handleSubmit } = useForm({ defaultValues: { name: user.name }, resolver: yupResolver(NAME_SCHEMA) });
  const saveName = useFormAction(async ({ name }) => {
    await updateUser({ name });
    onClose(name);
  });
  const submitForm = handleSubmit((values) => saveName.mutate(values));

  return (
    <Sheet title="Your name" footer={<Button label="Save" isBusy={saveName.isPending} onPress={submitForm} />} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Clients and fellow advocates see it on your messages and PDFs."
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={saveName.error} />
    </Sheet>
  );
};

export default NameSheet;
