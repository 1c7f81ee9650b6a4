import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { ActionButton } from './ActionButton.js';
import { AppText } from './AppText.js';
import { useOpenModal } from './ModalBackground.js';

const MAX_WIDTH = 380;
const WINDOW_FRACTION = { width: 0.88, height: 0.84 };

/** A centred dialog that is visible while mounted. Without `confirmLabel` it has one button. */
export function AppDialog({
  title,
  message,
  cancelLabel = 'Cancel',
  confirmLabel,
  isDestructive = false,
  onCancel,
  onConfirm,
  children,
}) {
  const { tw } = useAppTheme();
  const windowSize = useWindowDimensions();
  useAnnouncement(title);
  useOpenModal();

  // Not maxWidth or maxHeight on Dialog: on iOS, Paper applies those to only one of its two views.
  const width = Math.min(MAX_WIDTH, windowSize.width * WINDOW_FRACTION.width);
  const maxHeight = windowSize.height * WINDOW_FRACTION.height;

  return (
    <Portal>
      <Dialog
        visible
        dismissable={Boolean(onCancel)}
        onDismiss={onCancel}
        style={[tw`mx-0 self-center rounded-xl`, { width }]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[tw`mt-0 gap-5 p-5`, { maxHeight }]}
        >
          <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={tw`gap-2.5`}>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            {message && <AppText tone="muted">{message}</AppText>}
            {children}
          </ScrollView>
          {onCancel && (
            <View style={tw`flex-row flex-wrap gap-2`}>
              <ActionButton
                variant="outlined"
                label={cancelLabel}
                onPress={onCancel}
                style={tw`grow`}
              />
              {confirmLabel && (
                <ActionButton
                  variant={isDestructive ? 'destructive' : 'filled'}
                  label={confirmLabel}
                  onPress={onConfirm}
                  style={tw`grow`}
                />
              )}
            </View>
          )}
        </View>
      </Dialog>
    </Portal>
  );
}
