import FormTextField from '../../components/FormTextField';

const OwnerFields = ({ form: { control, setFocus } }) => (
  <>
    <FormTextField
      control={control}
      name="label"
      label="Label"
      hint="Your own name for the case. It is the title when the court withholds the parties."
      onNext={() => setFocus('officeFileNumber')}
    />
    <FormTextField
      control={control}
      name="officeFileNumber"
      label="File number"
      autoCapitalize="characters"
      autoCorrect={false}
      onNext={() => setFocus('representedParty')}
    />
    <FormTextField
      control={control}
      name="representedParty"
      label="Appearing for"
      placeholder="Plaintiff, D2, Accused 1…"
      onNext={() => setFocus('remarks')}
    />
    <FormTextField control={control} name="remarks" label="Remarks" hint="Only you see remarks." multiline />
  </>
);

export default OwnerFields;
