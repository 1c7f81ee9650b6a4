import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * While `isRequired` is true, holds back every way of leaving the screen (a close button, Android
 * Back, the iOS edge swipe) until the caller confirms or cancels it.
 */
export function useLeaveConfirmation(isRequired) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  const isSkippedRef = useRef(false);

  usePreventRemove(isRequired, ({ data }) => {
    if (isSkippedRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== null,
    cancelLeave: () => setPendingAction(null),
    confirmLeave() {
      setPendingAction(null);
      navigation.dispatch(pendingAction);
    },
    skipConfirmation() {
      isSkippedRef.current = true;
    },
  };
}
