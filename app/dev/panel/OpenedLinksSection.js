import { useAtomValue } from 'jotai';
import { openedLinksAtom } from '../fakes/links';
import ListSection from './ListSection';

const OpenedLinksSection = () => {
  const items = useAtomValue(openedLinksAtom).map(({ id, url }) => ({ id, content: decodeURIComponent(url) }));
  return <ListSection title="Opened links" emptyHint="Links to the dialer and to messaging apps are listed here instead of opening." items={items} />;
};

export default OpenedLinksSection;
