import { router } from 'expo-router';
import { useEnterCommand, type Command } from '../../state/terminal/entries';

/** For other screens: enters a command and shows it in the Terminal. */
export function useRunInTerminal() {
  const enter = useEnterCommand();
  return (command: Command): void => {
    enter(command);
    if (router.canDismiss()) router.dismissTo('/terminal');
    else router.navigate('/terminal');
  };
}
