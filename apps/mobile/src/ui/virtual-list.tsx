import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Page } from './layout';
import { space } from './theme';

interface VirtualListProps<Item> extends Pick<
  LegendListProps<Item>,
  | 'keyExtractor'
  | 'getItemType'
  | 'estimatedItemSize'
  | 'extraData'
  | 'onEndReached'
  | 'onViewableItemsChanged'
> {
  data: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
}

// In a browser the list would pass these on to the DOM.
const KEYBOARD_MANNERS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});

/** A long list within the page's margins. Only the rows near the viewport are rendered. */
export function VirtualList<Item>({
  renderItem,
  header,
  footer,
  empty,
  ...list
}: VirtualListProps<Item>) {
  return (
    <LegendList
      {...list}
      recycleItems={false}
      onEndReachedThreshold={2}
      {...KEYBOARD_MANNERS}
      renderItem={({ item, index }) => <Page>{renderItem(item, index)}</Page>}
      ListHeaderComponent={
        <>
          <Page gap="lg">{header}</Page>
          {/* An emptied list keeps some height, which would leave a hole above its footer. */}
          {list.data.length === 0 && <Page>{empty}</Page>}
        </>
      }
      ListFooterComponent={<Page style={styles.footer}>{footer}</Page>}
      ListHeaderComponentStyle={styles.end}
      ListFooterComponentStyle={styles.end}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // In a browser these are plain blocks, which wouldn't centre the page.
  end: { display: 'flex', flexDirection: 'column' },
  footer: { paddingBottom: 3 * space.xxl },
});
