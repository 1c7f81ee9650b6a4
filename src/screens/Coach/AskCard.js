import { memo } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { ListItem } from '../../components/ListItem.js';
import { LoadingState } from '../../components/LoadingState.js';
import { MethodPicture } from '../../components/MethodPicture.js';
import { getCoachFailureMessage } from '../../constants/failureMessages.js';
import { getMethod } from '../../data/methods.js';
import { parseAnswerBlocks } from '../../domain/answerBlocks.js';
import { formatDateTime } from '../../domain/dates.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useIsPro } from '../../hooks/useIsPro.js';
import { useClockStore, useCoachStore, useSnackbarStore } from '../../hooks/useStores.js';
import { useAskErrorHandler } from './useAskErrorHandler.js';

function Answer({ answer }) {
  return parseAnswerBlocks(answer).map(({ marker, text }, index) =>
    marker === null ? (
      <AppText key={index} selectable>
        {text}
      </AppText>
    ) : (
      <ListItem key={index} marker={marker} selectable>
        {text}
      </ListItem>
    ),
  );
}

function Failure({ ask }) {
  const { tw } = useAppTheme();
  const isPro = useIsPro();
  const isBusy = useCoachStore((state) => state.isBusy);
  const retryAsk = useCoachStore((state) => state.retryAsk);
  const handleAskError = useAskErrorHandler(useSnackbarStore((state) => state.showMessage));

  return (
    <>
      <AppText tone="error">{getCoachFailureMessage(ask.failureCode)}</AppText>
      {!isPro && (
        <AppText variant="secondary" tone="muted">
          This ask was not counted.
        </AppText>
      )}
      <ActionButton
        variant="outlined"
        icon="refresh"
        label="Retry"
        disabled={isBusy}
        onPress={() => retryAsk(ask).catch(handleAskError)}
        style={tw`self-start`}
      />
    </>
  );
}

export const AskCard = memo(function AskCard({ ask }) {
  const { tw } = useAppTheme();
  const localDay = useClockStore((state) => state.localDay);
  const method = getMethod(ask.methodId);

  return (
    <Card testID="ask-card" style={tw`mx-4 mt-3`}>
      <View style={tw`flex-row gap-3`}>
        <MethodPicture method={method} size={40} />
        <View style={tw`flex-1`}>
          <AppText variant="secondary" tone="muted">
            {method.name} · {formatDateTime(ask.askedAt, localDay)}
          </AppText>
          <AppText variant="rowTitle" selectable>
            {ask.question}
          </AppText>
        </View>
      </View>
      <View style={tw`gap-2 border-t border-hairline pt-3`}>
        {ask.status === 'pending' && (
          <LoadingState message="The coach is thinking…" style={tw`justify-start p-0`} />
        )}
        {ask.status === 'answered' && <Answer answer={ask.answer} />}
        {ask.status === 'failed' && <Failure ask={ask} />}
      </View>
    </Card>
  );
});
