import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

interface Props {
  title: string;
  /** Called for the system's back button and the Escape key. */
  onClose(): void;
  children: ReactNode;
}

/** A small card over the screen, for a question or one field. It is open while it is rendered. */
export function Dialog({ title, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope className="flex-1">
        <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow items-center justify-center px-6 py-12"
          >
            <Card className="w-full max-w-sm gap-4 p-5">
              <Text role="heading" variant="figure">
                {title}
              </Text>
              {children}
            </Card>
          </ScrollView>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
