import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';

import { ActionButton } from '../../components/ActionButton.js';
import { AppText } from '../../components/AppText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Screen, ScreenHeader } from '../../components/Screen.js';
import { LIST_PROPS } from '../../constants/listProps.js';
import { FREE_DAILY_ASK_LIMIT } from '../../domain/limits.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useCoachStore } from '../../hooks/useStores.js';
import { AskCard } from './AskCard.js';
import { QuestionForm } from './QuestionForm.js';
import { useRemainingAskCount } from './useRemainingAskCount.js';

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

  useEffect(() => {
    loadAsks();
  }, [loadAsks]);

  return (
    <Screen hasTabBar={isTab}>
      <ScreenHeader title="Coach" leaveButton={isTab ? undefined : 'back'}>
        <AskCounter />
      </ScreenHeader>
      <FlashList
        {...LIST_PROPS}
        data={asks}
        keyExtractor={(ask) => ask.id}
        renderItem={renderAsk}
        contentContainerStyle={tw`pb-4`}
        ListHeaderComponent={<QuestionForm initialMethodId={methodId} />}
        ListEmptyComponent={EmptyHistory}
      />
    </Screen>
  );
}
