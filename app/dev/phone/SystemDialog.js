const SystemDialog = ({ title, cancelLabel, confirmLabel, onCancel, onConfirm, children }) => {
  const handleSubmit = (event) => {
    event.preventDefault();
    onConfirm();
  };

  return (
    <div className="system-dialog" role="alertdialog" aria-label={title}>
      <form onSubmit={handleSubmit}>
        <h2>{title}</h2>
        {children}
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
        <button>{confirmLabel}</button>
      </form>
    </div>
  );
};

export default SystemDialog;
