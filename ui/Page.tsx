import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Heading, type HeadingProps } from './Heading';
import { goBack } from './navigation';
import { ScrollColumn } from './ScrollColumn';

interface Props extends HeadingProps {
  onRefresh?(): Promise<unknown>;
  /** False when the content scrolls itself, as a long list does. */
  scroll?: boolean;
  children: ReactNode;
}

/** A pushed page: a back button and a title over a column of cards. */
export function Page({ onRefresh, scroll = true, children, ...heading }: Props) {
  const safe = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View className="column px-4 pb-2" style={{ paddingTop: safe.top + 9 }}>
        <Heading
          leading={<IconButton icon="chevron-back" label="Back" onPress={goBack} />}
          {...heading}
        />
      </View>
      {scroll ? (
        <ScrollColumn bottom={safe.bottom} onRefresh={onRefresh}>
          {children}
        </ScrollColumn>
      ) : (
        <View className="column flex-1">{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}
