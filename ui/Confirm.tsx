import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** The verb on the button that goes ahead. */
  action: string;
  destructive?: boolean;
}

const useOpenQuestion = create<{ open?: Question & { answer(yes: boolean): void } }>(() => ({}));

/** Asks before an action. Resolves true if the user goes ahead. */
export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useOpenQuestion.setState({ open: undefined });
      resolve(yes);
    };
    useOpenQuestion.setState({ open: { ...question, answer } });
  });
}

export function ConfirmHost() {
  const { open } = useOpenQuestion();
  if (!open) return null;
  return (
    <Dialog title={open.title} onClose={() => open.answer(false)}>
      {open.message ? <Text>{open.message}</Text> : null}
      <View className="gap-1">
        <Button
          kind={open.destructive ? 'danger' : 'primary'}
          label={open.action}
          onPress={() => open.answer(true)}
        />
        <Button kind="link" label="Cancel" onPress={() => open.answer(false)} />
      </View>
    </Dialog>
  );
}
