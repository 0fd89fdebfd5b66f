import { useState } from 'react';
import { useController } from 'react-hook-form';
import AppText from '../../components/AppText';
import ChipGroup from '../../components/ChipGroup';
import Stack from '../../components/Stack';
import TextField from '../../components/TextField';
import { formatStage } from '../../utils/courtText';

const COMMON_PURPOSES = ['Evidence', 'Arguments', 'Orders'];
const OTHER_OPTION = { value: '', label: 'Other' };

const buildOptions = (currentPurpose) => {
  const commonPurposes = COMMON_PURPOSES.filter((purpose) => purpose !== formatStage(currentPurpose));
  const purposes = [currentPurpose, ...commonPurposes].filter(Boolean);
  return [...purposes.map((purpose) => ({ value: purpose, label: formatStage(purpose) })), OTHER_OPTION];
};

/** The form field `purpose`: the case's current stage, a common one, or typed text. */
const PurposeField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: 'purpose' });
  const [options] = useState(() => buildOptions(field.value));
  const [isOther, setIsOther] = useState(false);

  const selectOption = (purpose) => {
    if (isOther && purpose === OTHER_OPTION.value) return;
    setIsOther(purpose === OTHER_OPTION.value);
    field.onChange(purpose);
  };

  return (
    <Stack gap={8}>
      <Stack>
        <AppText variant="smallBold">Listed for</AppText>
        <ChipGroup label="Listed for" options={options} value={isOther ? OTHER_OPTION.value : field.value || null} onChange={selectOption} />
      </Stack>
      {isOther && (
        <TextField
          ref={field.ref}
          label="Stage"
          placeholder="Such as Cross of PW1"
          value={field.value}
          error={fieldState.error?.message}
          autoFocus
          returnKeyType="done"
          onChangeText={field.onChange}
        />
      )}
    </Stack>
  );
};

export default PurposeField;
