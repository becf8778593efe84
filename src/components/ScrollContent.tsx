import { ScrollView, type ScrollViewProps } from 'react-native';
import { space } from '../theme/tokens';
import { SyncRefreshControl } from './SyncRefreshControl';
import { useScrollProps } from './useScrollProps';

interface Props extends ScrollViewProps {
  hasAddButton?: boolean;
}

/** The scrolling body of a screen with a bounded amount of content. */
export function ScrollContent({ hasAddButton, ...scrollViewProps }: Props) {
  return (
    <ScrollView
      refreshControl={<SyncRefreshControl />}
      {...useScrollProps(space.md, hasAddButton)}
      {...scrollViewProps}
    />
  );
}
