import { useNavigation } from '@react-navigation/native';

import { getCoachFailureMessage } from '../../constants/failureMessages.js';

/** Returns the handler for a rejected `sendQuestion` or `retryAsk`. */
export function useAskErrorHandler(showMessage) {
  const navigation = useNavigation();

  return function handleAskError({ code }) {
    if (code === 'quotaExceeded') navigation.navigate('Paywall', { reason: 'quotaExceeded' });
    else if (code !== 'inFlight') showMessage(getCoachFailureMessage(code));
  };
}
