const Field = ({ label, ...inputProps }) => (
  <label className="setting">
    {label}
    <input required {...inputProps} />
  </label>
);

export default Field;
