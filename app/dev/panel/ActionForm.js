import { useMutation } from '@tanstack/react-query';

/** A form with one button for each entry of `actions`, which maps a label to a function of the field values. */
const ActionForm = ({ actions, children }) => {
  const { mutate, variables, error, isPending, isSuccess } = useMutation({ mutationFn: ({ label, values }) => actions[label](values) });

  const handleSubmit = (event) => {
    event.preventDefault();
    mutate({ label: event.nativeEvent.submitter.value, values: Object.fromEntries(new FormData(event.target)) });
  };

  return (
    <form onSubmit={handleSubmit}>
      {children}
      <div className="actions">
        {Object.keys(actions).map((label) => (
          <button key={label} value={label} disabled={isPending}>
            {label}
          </button>
        ))}
      </div>
      <output className={error ? 'error' : 'hint'}>
        {error && (error.response?.data?.detail ?? error.message)}
        {isSuccess && `${variables.label}: done.`}
      </output>
    </form>
  );
};

export default ActionForm;
