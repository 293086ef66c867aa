import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { HEADER_HEIGHT, SHADOWS } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

function renderToast({ type, text1, hide, props }: ToastConfigParams<{ onPress?(): void }>) {
  if (!text1) return null;
  const failed = type === 'error';
  const card = (
    <View
      role={failed ? 'alert' : 'status'}
      style={SHADOWS.floating}
      className="max-w-[90%] flex-row items-center gap-2.5 rounded-card border border-divider bg-raised px-4 py-3"
    >
      <Icon
        filled
        name={failed ? 'alert-circle' : 'checkmark-circle'}
        tone={failed ? 'danger' : 'observed'}
      />
      <Text variant="control" tone="strong" maxFontSizeMultiplier={1.4} className="shrink">
        {text1}
      </Text>
      {props.onPress && <Icon name="chevron-forward" />}
    </View>
  );
  if (!props.onPress) return card;
  return (
    <Pressable
      role="button"
      className="w-full items-center active:opacity-70"
      onPress={() => {
        hide();
        props.onPress?.();
      }}
    >
      {card}
    </Pressable>
  );
}

const CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + HEADER_HEIGHT + 8} />;
}
