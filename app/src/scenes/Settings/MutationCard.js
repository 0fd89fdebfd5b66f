import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import LinkButton from '../../components/LinkButton';
import Stack from '../../components/Stack';
import { useConfirm } from '../../components/useConfirm';
import { discardMutation, retryMutation } from '../../services/mutations';
import { useAccount } from '../../state/session';
import { useAction } from '../../state/useAction';
import { useToday } from '../../state/useToday';
import { formatCaseNumber } from '../../utils/caseText';
import { formatRecency } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { describeMutation } from './mutationText';

const MutationCard = ({ mutation }) => {
  const account = useAccount();
  const today = useToday();
  const requestConfirmation = useConfirm();
  const { title, content } = describeMutation(mutation);
  const { id: mutationId, courtCase, error } = mutation;

  const retry = useAction(() => retryMutation(account, { mutationId }));
  const discard = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this change?',
      message:
        mutation.type === 'createCase'
          ? 'The case goes, with every note, date, client and file you added to it.'
          : 'What was there before it comes back.',
      confirmLabel: 'Discard change',
    });
    if (isConfirmed) await discardMutation(account, { mutationId });
  });

  return (
    <Card>
      <Stack gap={8}>
        <Stack horizontal gap={12}>
          <IconTile icon={error ? TriangleAlert : Clock} tone={error ? 'accent' : 'warning'} />
          <Stack fill>
            <AppText variant="bodyBold">{title}</AppText>
            <AppText variant="small" color="textMuted">
              {joinParts([courtCase && formatCaseNumber(courtCase), formatRecency(mutation.createdAt, today)])}
            </AppText>
          </Stack>
          {!error && <LinkButton label="Discard" color="accent" onPress={discard.mutate} />}
        </Stack>
        {Boolean(content) && (
          <AppText selectable numberOfLines={error ? undefined : 3}>
            {content}
          </AppText>
        )}
        {error && (
          <>
            <AppText variant="small" color="accent">
              {error.detail}
            </AppText>
            <Stack horizontal gap={8}>
              <Button fill size="compact" variant="soft" label="Retry" isBusy={retry.isPending} onPress={retry.mutate} />
              <Button fill size="compact" variant="dangerSoft" label="Discard" onPress={discard.mutate} />
            </Stack>
          </>
        )}
      </Stack>
    </Card>
  );
};

export default MutationCard;
