import Section from './Section';

const MAX_VISIBLE_ITEMS = 100;

/** Lists `items`, each `{id, caption?, content}`. The section opens when it gets its first item. */
const ListSection = ({ title, emptyHint, items }) => (
  <Section title={title} count={items.length} isOpen={items.length > 0} hint={items.length === 0 && emptyHint}>
    <ul aria-label={title}>
      {items.slice(0, MAX_VISIBLE_ITEMS).map(({ id, caption, content }) => (
        <li key={id}>
          {caption && <p className="hint">{caption}</p>}
          {content}
        </li>
      ))}
    </ul>
  </Section>
);

export default ListSection;
