import { useAtom } from 'jotai';

const PermissionSelect = ({ label, atom }) => {
  const [status, setStatus] = useAtom(atom);

  const changeStatus = (event) => {
    setStatus(event.target.value);
    // AppState reports this event as a return to the app, which follows a visit to the phone's settings.
    document.dispatchEvent(new Event('visibilitychange'));
  };

  return (
    <label className="setting">
      {label}
      <select aria-label={`${label} permission`} value={status} onChange={changeStatus}>
        <option value="ask">Ask</option>
        <option value="granted">Granted</option>
        <option value="denied">Denied</option>
      </select>
    </label>
  );
};

export default PermissionSelect;
