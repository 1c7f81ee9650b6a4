import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { ActionButton } from '../../components/ActionButton.js';
import { AppList } from '../../components/AppList.js';
import { AppText } from '../../components/AppText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen, ScreenHeader } from '../../components/Screen.js';
import { FREE_DAILY_ASK_LIMIT } from '../../domain/limits.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useCoachStore } from '../../hooks/useStores.js';
import { AskCard } from './AskCard.js';
import { QuestionForm } from './QuestionForm.js';
import { useRemainingAskCount } from './useRemainingAskCount.js';

// After a send, the form keeps at most this share of the window, so that the answer is in view.
const MAX_FORM_SHARE = 0.42;

function AskCounter() {
  const { tw } = useAppTheme();
  const remainingCount = useRemainingAskCount();
  if (remainingCount === null) return null;
  return (
    <AppText
      variant="label"
      tone="accent"
      isTabular
      maxFontSizeMultiplier={1.1}
      style={tw`mr-2 overflow-hidden rounded-2xl bg-accentTint px-3 py-1.5`}
    >
      Asks left today: {remainingCount}/{FREE_DAILY_ASK_LIMIT}
    </AppText>
  );
}

function EmptyHistory() {
  const status = useCoachStore((state) => state.status);
  const loadAsks = useCoachStore((state) => state.loadAsks);

  if (status === 'loading') return <LoadingState message="Opening your questions…" />;
  if (status === 'error') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your questions could not be read"
        message="Nothing has been changed or removed."
      >
        <ActionButton label="Try again" onPress={loadAsks} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="chat-question-outline"
      title="No questions yet"
      message="Say what you did and how it tasted. Answers are kept here, on this phone."
    />
  );
}

function renderAsk({ item }) {
  return <AskCard ask={item} />;
}

/** Serves the Coach tab and, with a `methodId` route param, "Ask coach" on top of another screen. */
export function CoachScreen({ route }) {
  const { tw } = useAppTheme();
  const asks = useCoachStore((state) => state.asks);
  const loadAsks = useCoachStore((state) => state.loadAsks);
  const methodId = route.params?.methodId ?? null;
  const isTab = methodId === null;
  const listRef = useRef(null);
  const { height } = useWindowDimensions();

  useEffect(() => {
    loadAsks();
  }, [loadAsks]);

  function revealNewestAsk() {
    const offset = listRef.current?.getFirstItemOffset() - height * MAX_FORM_SHARE;
    if (offset > 0) listRef.current.scrollToOffset({ offset, animated: true });
  }

  return (
    <Screen hasTabBar={isTab}>
      <ScreenHeader title="Coach" leaveButton={isTab ? undefined : 'back'}>
        <AskCounter />
      </ScreenHeader>
      <AppList
        ref={listRef}
        data={asks}
        keyExtractor={(ask) => ask.id}
        renderItem={renderAsk}
        contentContainerStyle={tw`pb-4`}
        ListHeaderComponent={<QuestionForm initialMethodId={methodId} onSent={revealNewestAsk} />}
        ListEmptyComponent={EmptyHistory}
      />
    </Screen>
  );
}
