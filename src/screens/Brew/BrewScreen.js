import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { AppDialog } from '../../components/AppDialog.js';
import { Screen } from '../../components/Screen.js';
import { useAppStateChange } from '../../hooks/useAppStateChange.js';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation.js';
import { useBrewStore } from '../../hooks/useStores.js';
import { BrewHeader } from './BrewHeader.js';
import { BrewSummary } from './BrewSummary.js';
import { GetReadyView } from './GetReadyView.js';
import { StepView } from './StepView.js';

function WakeLock() {
  // Releasing rejects if the lock was never acquired or the Android activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function BrewContent({ brew }) {
  if (brew.session.status === 'ready') return <GetReadyView recipe={brew.recipe} />;
  if (brew.session.status === 'done') return <BrewSummary recipe={brew.recipe} />;
  return <StepView brew={brew} />;
}

export function BrewScreen({ navigation }) {
  const brew = useBrewStore((state) => state.activeBrew);
  const closeBrew = useBrewStore((state) => state.closeBrew);
  const enterBackground = useBrewStore((state) => state.enterBackground);
  const enterForeground = useBrewStore((state) => state.enterForeground);
  const { status } = brew.session;
  const isMidBrew = status === 'running' || status === 'paused';
  const { isConfirming, cancelLeave, confirmLeave } = useLeaveConfirmation(isMidBrew);

  useAppStateChange((appState) => {
    if (appState === 'background') enterBackground();
    if (appState === 'active') enterForeground();
  });

  // Not an unmount cleanup: Android also unmounts the app when it destroys a background activity.
  useEffect(() => {
    if (isMidBrew) return undefined;
    return navigation.addListener('beforeRemove', closeBrew);
  }, [closeBrew, isMidBrew, navigation]);

  function abandonBrew() {
    closeBrew();
    confirmLeave();
  }

  return (
    <Screen>
      {status !== 'steeping' && <WakeLock />}
      <BrewHeader brew={brew} />
      <BrewContent brew={brew} />
      {isConfirming && (
        <AppDialog
          isDestructive
          title="Leave this brew?"
          message="The timer will stop and this brew will not be logged."
          cancelLabel="Keep brewing"
          confirmLabel="Leave"
          onCancel={cancelLeave}
          onConfirm={abandonBrew}
        />
      )}
    </Screen>
  );
}
