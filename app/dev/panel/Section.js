const Section = ({ title, hint, children }) => (
  <section>
    <h2>{title}</h2>
    {hint && <p className="hint">{hint}</p>}
    {children}
  </section>
);

export default Section;
