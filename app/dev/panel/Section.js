import ChevronDown from 'lucide-react-native/icons/chevron-down';

const Section = ({ title, hint, count = 0, isOpen = false, children }) => (
  <details open={isOpen}>
    <summary>
      <h2>{title}</h2>
      {count > 0 && <span className="count">{count}</span>}
      <ChevronDown size={16} color="currentColor" />
    </summary>
    <div className="section-body">
      {hint && <p className="hint">{hint}</p>}
      {children}
    </div>
  </details>
);

export default Section;
