import { useAtomValue } from 'jotai';
import { sharedItemsAtom } from '../fakes/shareSheet';
import ListSection from './ListSection';

const URL_PATTERN = /(https?:\/\/\S+)/;

const linkifyText = (text) =>
  text.split(URL_PATTERN).map((part, index) =>
    URL_PATTERN.test(part) ? (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    ) : (
      part
    )
  );

const SharedItemsSection = () => {
  const items = useAtomValue(sharedItemsAtom).map(({ id, name, url, text }) => ({
    id,
    content: text ? (
      linkifyText(text)
    ) : (
      <a href={url} download={name}>
        {name}
      </a>
    ),
  }));
  return <ListSection title="Sent to other apps" emptyHint="Files and text that the app shares or opens can be downloaded here." items={items} />;
};

export default SharedItemsSection;
