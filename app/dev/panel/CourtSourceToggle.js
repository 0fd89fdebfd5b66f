import { useMutation, useQuery } from '@tanstack/react-query';
import { devApi } from './devApi';

const fetchIsEnabled = async () => (await devApi.get('/court-source')).data.isEnabled;

const putIsEnabled = (isEnabled) => devApi.put('/court-source', { isEnabled });

const CourtSourceToggle = () => {
  const { data: isEnabled = true, refetch } = useQuery({ queryKey: ['courtSource'], queryFn: fetchIsEnabled });
  const { mutate, variables, isPending } = useMutation({ mutationFn: putIsEnabled, onSettled: () => refetch() });
  return (
    <label className="setting">
      Server has Open API credentials
      <input type="checkbox" checked={isPending ? variables : isEnabled} onChange={(event) => mutate(event.target.checked)} />
    </label>
  );
};

export default CourtSourceToggle;
