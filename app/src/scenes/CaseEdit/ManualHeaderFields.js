import styled from 'styled-components/native';
import FormTextField from '../../components/FormTextField';
import Stack from '../../components/Stack';
import CourtSuggestions from './CourtSuggestions';

const ManualHeaderFields = ({ form: { control, setFocus, setValue } }) => {
  const copyCourt = (suggestion) => {
    for (const name of ['court', 'establishment']) setValue(name, suggestion[name], { shouldDirty: true, shouldValidate: true });
  };

  return (
    <>
      <FormTextField
        control={control}
        name="caseType"
        label="Case type"
        placeholder="O.S., Arbitration, Consumer complaint…"
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus('caseNumber')}
      />
      <FieldPair>
        <Stack fill>
          <FormTextField
            control={control}
            name="caseNumber"
            label="Number"
            autoCapitalize="characters"
            autoCorrect={false}
            onNext={() => setFocus('year')}
          />
        </Stack>
        <Stack fill>
          <FormTextField control={control} name="year" label="Year" inputMode="numeric" onNext={() => setFocus('court')} />
        </Stack>
      </FieldPair>
      <FormTextField
        control={control}
        name="court"
        label="Court"
        placeholder="Court, tribunal or forum"
        autoCapitalize="words"
        onNext={() => setFocus('establishment')}
      />
      <CourtSuggestions control={control} onSelect={copyCourt} />
      <FormTextField
        control={control}
        name="establishment"
        label="Establishment"
        placeholder="Optional"
        hint="The diary groups a day’s cases under it."
        autoCapitalize="words"
        onNext={() => setFocus('petitioner')}
      />
      <FormTextField control={control} name="petitioner" label="Petitioner" autoCapitalize="words" onNext={() => setFocus('respondent')} />
      <FormTextField control={control} name="respondent" label="Respondent" autoCapitalize="words" returnKeyType="done" />
    </>
  );
};

const FieldPair = styled.View`
  flex-direction: row;
  gap: 8px;
`;

export default ManualHeaderFields;
