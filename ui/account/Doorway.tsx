import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShortScreen } from '../room';
import { ScrollColumn } from '../ScrollColumn';
import { Text } from '../Text';
import { AppMark } from './AppMark';

interface Props {
  title: string;
  lead: string;
  /** For content that grows as the user types, and would jump if it were centred. */
  alignTop?: boolean;
  children: ReactNode;
}

/** The frame of the screens that come before the tabs: sign-in, the welcome and the Paywall. */
export function Doorway({ title, lead, alignTop, children }: Props) {
  const safe = useSafeAreaInsets();
  const isShort = useShortScreen();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View style={{ height: safe.top }} />
      <ScrollColumn bottom={safe.bottom}>
        <View
          className={`w-full max-w-md grow gap-3.5 self-center ${alignTop ? '' : 'justify-center'}`}
        >
          <View className={`items-center ${isShort ? 'gap-0.5' : 'gap-2 px-4 pb-2 pt-3'}`}>
            {!isShort && <AppMark />}
            <Text
              role="heading"
              variant={isShort ? 'heading' : 'title'}
              className="mt-2 text-center"
            >
              {title}
            </Text>
            <Text tone="quiet" className="text-center">
              {lead}
            </Text>
          </View>
          {children}
        </View>
      </ScrollColumn>
    </KeyboardAvoidingView>
  );
}
