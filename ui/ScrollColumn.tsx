import { createContext, useCallback, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useTheme } from '../state/theme';

const CARD_GAP = 14;

/** Brings a card to the top of the view, given how far down its column it lies. */
export const RevealCardContext = createContext<((y: number) => void) | null>(null);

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
  const scroller = useRef<ScrollView>(null);
  const reveal = useCallback(
    (y: number) => scroller.current?.scrollTo({ y: y - top - CARD_GAP, animated: false }),
    [top],
  );
  return (
    <ScrollView
      ref={scroller}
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
        style={{ paddingTop: top + CARD_GAP, paddingBottom: bottom + 26 }}
      >
        <RevealCardContext value={reveal}>{children}</RevealCardContext>
      </View>
    </ScrollView>
  );
}
