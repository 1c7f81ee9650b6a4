import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { useSnackbarStore } from '../hooks/useStores.js';

export function AppSnackbar({ message }) {
  const { tw } = useAppTheme();
  const dismissMessage = useSnackbarStore((state) => state.dismissMessage);
  useAnnouncement(message);

  return (
    <Snackbar
      visible
      duration={Snackbar.DURATION_SHORT}
      onDismiss={dismissMessage}
      // The offset keeps the tab bar and the footer buttons uncovered.
      wrapperStyle={tw`bottom-18 max-w-content self-center px-2`}
      style={tw`rounded-xl`}
    >
      {message}
    </Snackbar>
  );
}
