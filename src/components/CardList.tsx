import { FlatList, Keyboard, type FlatListProps } from 'react-native';
import { space } from '../theme/tokens';
import { SyncRefreshControl } from './SyncRefreshControl';
import { useScrollProps } from './useScrollProps';

interface Props<Item> extends FlatListProps<Item> {
  hasAddButton?: boolean;
}

/** The virtualized body of a list screen. Items are keyed by their `id` or `key`. */
export function CardList<Item>({ hasAddButton, ...listProps }: Props<Item>) {
  return (
    <FlatList
      refreshControl={<SyncRefreshControl />}
      windowSize={5}
      automaticallyAdjustKeyboardInsets
      onScrollBeginDrag={() => Keyboard.dismiss()}
      {...useScrollProps(space.sm, hasAddButton)}
      {...listProps}
    />
  );
}
