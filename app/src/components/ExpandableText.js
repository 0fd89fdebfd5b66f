import { useState } from 'react';
import AppText from './AppText';
import LinkButton from './LinkButton';
import Stack from './Stack';

const COLLAPSED_LINE_COUNT = 5;
// More text than this takes over COLLAPSED_LINE_COUNT lines on any phone.
const MAX_UNCOLLAPSED_LENGTH = 360;

/** An AppText that shows the first lines of a long `text`, and the rest on request. */
const ExpandableText = ({ text, ...textProps }) => {
  // It holds the text and not a flag, so that a recycled list row starts collapsed.
  const [expandedText, setExpandedText] = useState(null);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && expandedText !== text;

  return (
    <Stack>
      <AppText selectable={!isCollapsed} numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined} {...textProps}>
        {text}
      </AppText>
      {isLong && <LinkButton label={isCollapsed ? 'Read more' : 'Show less'} onPress={() => setExpandedText(isCollapsed ? text : null)} />}
    </Stack>
  );
};

export default ExpandableText;
