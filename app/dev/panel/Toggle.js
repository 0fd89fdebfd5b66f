import { useAtom } from 'jotai';

const Toggle = ({ label, atom }) => {
  const [isChecked, setIsChecked] = useAtom(atom);
  return (
    <label className="setting">
      {label}
      <input type="checkbox" checked={isChecked} onChange={(event) => setIsChecked(event.target.checked)} />
    </label>
  );
};

export default Toggle;
