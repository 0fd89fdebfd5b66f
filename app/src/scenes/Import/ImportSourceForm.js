import FileUp from 'lucide-react-native/icons/file-up';
import { useController } from 'react-hook-form';
import FormTextField from '../../components/FormTextField';
import ScrollBody from '../../components/ScrollBody';
import SegmentedControl from '../../components/SegmentedControl';
import { previewImport } from '../../services/imports';
import { useDevice } from '../../state/device';
import { useAccount } from '../../state/session';
import { useAction } from '../../state/useAction';
import FileInstructions from './FileInstructions';
import UploadFooter from './UploadFooter';
import { useUpload } from './useUpload';

const SOURCES = [
  { value: 'file', label: 'From a file' },
  { value: 'text', label: 'Paste text' },
];

const ImportSourceForm = ({ form: { control, handleSubmit }, onPreview }) => {
  const account = useAccount();
  const { documentPicker } = useDevice();
  const { field: sourceField } = useController({ control, name: 'source' });

  const upload = useUpload(async (options) => {
    const preview = await previewImport(account, options);
    onPreview({ ...preview, sourceName: options.pickedFile?.name ?? 'Pasted text' });
  });

  const pickFile = useAction(async () => {
    const pickedFile = await documentPicker.pick();
    if (pickedFile) upload.mutate({ pickedFile });
  });

  const selectSource = (source) => {
    if (upload.isError) upload.reset();
    sourceField.onChange(source);
  };

  const isFileSource = sourceField.value === 'file';
  const buttonProps = isFileSource
    ? { label: 'Choose file', icon: FileUp, onPress: pickFile.mutate }
    : { label: 'Find cases', onPress: handleSubmit(({ text }) => upload.mutate({ text })) };

  return (
    <>
      <ScrollBody>
        <SegmentedControl label="Import from" options={SOURCES} value={sourceField.value} onChange={selectSource} />
        {isFileSource ? (
          <FileInstructions />
        ) : (
          <FormTextField
            fill
            multiline
            control={control}
            name="text"
            label="Text with CNRs"
            placeholder="Paste or type here…"
            hint="A list, a message or an email. Peshi picks out the CNRs."
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </ScrollBody>
      <UploadFooter upload={upload} {...buttonProps} />
    </>
  );
};

export default ImportSourceForm;
