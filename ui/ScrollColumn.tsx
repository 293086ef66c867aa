import { useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useTheme } from '../state/theme';

interface Props {
  /** Room to leave for bars that lie over the column. */
  top?: number;
  bottom?: number;
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** One scrolling column of cards, centred at a readable width. */
export function ScrollColumn({ top = 0, bottom = 0, onRefresh, children }: Props) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      scrollIndicatorInsets={{ top, bottom }}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            progressViewOffset={top}
            tintColor={colors.control}
            onRefresh={() => {
              setRefreshing(true);
              void onRefresh().finally(() => setRefreshing(false));
            }}
          />
        )
      }
    >
      <View
        className="column grow gap-3.5 px-4 web:touch-pan-y"
        style={{ paddingTop: top + 14, paddingBottom: bottom + 26 }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
