import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';
import SectionHeading from './SectionHeading';
import { useBottomInset } from './useBottomInset';

const GUTTER = 12;
// FlashList otherwise keeps the first visible row in place, which hides a row inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemType = (item) => (item.heading ? 'heading' : 'row');
const getItemKey = (item) => item.id ?? item.heading;

/**
 * A virtualised list of cards. An item is a record with an `id`, drawn by `renderRow(record)`, or a section's `{ heading, detail }`.
 * The list returns to its top when `scrollResetKey` changes.
 */
const CardList = ({ items, renderRow, scrollResetKey, topPadding = 0, bottomPadding = GUTTER, ...flashListProps }) => {
  const listRef = useRef(null);
  const bottomInset = useBottomInset();

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderItem = ({ item }) => <Cell>{item.heading ? <SectionHeading title={item.heading} detail={item.detail} /> : renderRow(item)}</Cell>;

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: topPadding, paddingBottom: bottomPadding + bottomInset }}
      {...flashListProps}
    />
  );
};

const Cell = styled.View`
  padding-bottom: 8px;
`;

export default CardList;
