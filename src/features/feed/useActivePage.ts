import type {FlashListRef} from '@shopify/flash-list';
import clamp from 'lodash/clamp';
import {useEffect, useEffectEvent, useState, type RefObject} from 'react';
import type {FeedItem} from '../../api/generated';

type ActivePageOptions = {
  items: FeedItem[];
  initialIndex: number;
  pageHeight: number;
  listRef: RefObject<FlashListRef<FeedItem> | null>;
};

type ActivePage = {
  activeIndex: number;
  setScrolledIndex: (index: number) => void;
};

/**
 * Keeps the same item in the viewport when `items` or `pageHeight` change.
 * At index 0 it shows the newest item instead, so that a refresh is visible.
 */
export function useActivePage({
  items,
  initialIndex,
  pageHeight,
  listRef,
}: ActivePageOptions): ActivePage {
  const getPosition = (index: number) => ({
    index,
    itemId: index > 0 ? items.at(index)?.id : undefined,
  });
  const [position, setPosition] = useState(getPosition(initialIndex));
  const itemIndex = items.findIndex(item => item.id === position.itemId);
  const activeIndex =
    itemIndex === -1 ? clamp(position.index, 0, items.length - 1) : itemIndex;
  const hasItemMoved = itemIndex !== -1 && itemIndex !== position.index;

  const alignActivePage = useEffectEvent((height: number) => {
    setPosition(getPosition(activeIndex));
    listRef.current?.scrollToOffset({
      offset: activeIndex * height,
      animated: false,
    });
  });
  // The mini-player changes `pageHeight` when it opens and when it closes.
  useEffect(() => {
    alignActivePage(pageHeight);
  }, [hasItemMoved, pageHeight]);

  function setScrolledIndex(index: number) {
    if (index !== position.index) {
      setPosition(getPosition(index));
    }
  }

  return {activeIndex, setScrolledIndex};
}
