import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useAppTheme } from '../hooks/useAppTheme.js';
import { ActionButton } from './ActionButton.js';
import { AppText } from './AppText.js';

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
  useAnnouncement(title);

  // Paper's dialog does not avoid the keyboard.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Dialog
        visible
        dismissable={Boolean(onCancel)}
        onDismiss={onCancel}
        style={tw`mx-0 max-h-[88%] w-[88%] max-w-dialog self-center rounded-xl`}
      >
        <View role="dialog" aria-modal aria-label={title} style={tw`mt-0 shrink gap-5 p-5`}>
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
