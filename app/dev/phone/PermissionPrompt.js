import { useAtomValue } from 'jotai';
import { answerPermissionPrompt, permissionPromptsAtom } from '../fakes/permissions';
import SystemDialog from './SystemDialog';

const TITLES = {
  notifications: 'Allow Peshi to send you notifications?',
  calendar: 'Allow Peshi to access your calendar?',
  camera: 'Allow Peshi to take pictures?',
};

const PermissionPrompt = () => {
  const [prompt] = useAtomValue(permissionPromptsAtom);
  if (!prompt) return null;
  return (
    <SystemDialog
      title={TITLES[prompt.permission]}
      cancelLabel="Deny"
      confirmLabel="Allow"
      onCancel={() => answerPermissionPrompt(prompt, 'denied')}
      onConfirm={() => answerPermissionPrompt(prompt, 'granted')}
    />
  );
};

export default PermissionPrompt;
