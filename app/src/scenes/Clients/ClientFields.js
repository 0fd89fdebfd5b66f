import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useController } from 'react-hook-form';
import FormTextField from '../../components/FormTextField';
import ListRow from '../../components/ListRow';
import ToggleSwitch from '../../components/ToggleSwitch';
import ClientSuggestions from './ClientSuggestions';

const ClientFields = ({ form, caseId }) => {
  const { control, setFocus, setValue } = form;
  const { field: botOptIn } = useController({ control, name: 'botOptIn' });

  // Notes and the opt-in belong to one case, so they are not copied.
  const copyContactDetails = (client) => {
    for (const name of ['name', 'mobile', 'email']) setValue(name, client[name] ?? '', { shouldDirty: true, shouldValidate: true });
  };

  return (
    <>
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" onNext={() => setFocus('mobile')} />
      <ClientSuggestions control={control} caseId={caseId} onSelect={copyContactDetails} />
      <FormTextField control={control} name="mobile" label="Mobile" placeholder="10 digits" inputMode="tel" onNext={() => setFocus('email')} />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="Optional"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => setFocus('notes')}
      />
      <FormTextField control={control} name="notes" label="Notes" placeholder="Only you see these" multiline />
      <ListRow
        icon={MessageCircle}
        title="WhatsApp bot"
        subtitle="Tells this number the next date when it asks. Turn on only with the client’s consent."
        trailing={<ToggleSwitch label="WhatsApp bot" value={botOptIn.value} onChange={botOptIn.onChange} />}
      />
    </>
  );
};

export default ClientFields;
