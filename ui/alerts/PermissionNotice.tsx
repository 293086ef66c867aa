import { Linking, Platform } from 'react-native';
import { askForNotifications, useNotificationPermission } from '../../state/alerts/permission';
import { showError } from '../../state/toast';
import { Notice } from '../Notice';

const ASK = {
  label: 'Allow notifications',
  onPress: () => void askForNotifications().catch(showError),
};
const OPEN_SETTINGS = {
  label: 'Open settings',
  onPress: () => void Linking.openSettings().catch(showError),
};

export function PermissionNotice() {
  const permission = useNotificationPermission();
  if (!permission || permission === 'granted') return null;
  const inBrowser = Platform.OS === 'web';
  return (
    <Notice
      icon="notifications-off"
      title="Notifications are off"
      action={permission === 'unasked' ? ASK : inBrowser ? undefined : OPEN_SETTINGS}
    >
      Alerts appear only in the app, while it is open.
      {inBrowser && permission === 'blocked' && ' Allow them in your browser’s site settings.'}
    </Notice>
  );
}
