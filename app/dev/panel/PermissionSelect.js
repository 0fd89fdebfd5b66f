import { useAtom } from 'jotai';

const PermissionSelect = ({ label, atom }) => {
  const [status, setStatus] = useAtom(atom);
  return (
    <label className="setting">
      {label}
      <select aria-label={`${label} permission`} value={status} onChange={(event) => setStatus(event.target.value)}>
        <option value="ask">Ask</option>
        <option value="granted">Granted</option>
        <option value="denied">Denied</option>
      </select>
    </label>
  );
};

export default PermissionSelect;
