import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAppDispatch } from '../store/hooks';
import { syncNow } from '../sync/syncNow';
import { useTheme } from '../theme/ThemeProvider';

interface Props extends Partial<RefreshControlProps> {
  onSynced?: () => void;
}

/** Pull to refresh. On Android the scroll view passes its content and style in as props. */
export function SyncRefreshControl({ onSynced, ...controlProps }: Props) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords() {
    setIsRefreshing(true);
    await dispatch(syncNow());
    setIsRefreshing(false);
    onSynced?.();
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={() => void refreshRecords()}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.raised}
    />
  );
}
