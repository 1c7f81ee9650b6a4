import { useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.js';
import { AppDialog } from '../../components/AppDialog.js';
import { AppText } from '../../components/AppText.js';
import { TextField } from '../../components/Field.js';
import { MethodField } from '../../components/MethodField.js';
import { Notice } from '../../components/Notice.js';
import { getCoachFailureMessage } from '../../constants/failureMessages.js';
import { isValidQuestion } from '../../domain/coachQuestion.js';
import { MAX_QUESTION_LENGTH } from '../../domain/limits.js';
import { countCharacters } from '../../domain/text.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useCoachStore, useSettingsStore } from '../../hooks/useStores.js';
import { StarterQuestions } from './StarterQuestions.js';
import { useAskErrorHandler } from './useAskErrorHandler.js';
import { useRemainingAskCount } from './useRemainingAskCount.js';

const DISCLOSURE = 'The method name and your question, and nothing else, go to an AI model.';

export function QuestionForm({ initialMethodId, onSent }) {
  const { tw, isLargeText } = useAppTheme();
  const [methodId, setMethodId] = useState(initialMethodId);
  const [question, setQuestion] = useState('');
  const [sendError, setSendError] = useState(null);
  const [isAskingConsent, setIsAskingConsent] = useState(false);

  const isConfigured = useCoachStore((state) => state.isConfigured);
  const isBusy = useCoachStore((state) => state.isBusy);
  const sendQuestion = useCoachStore((state) => state.sendQuestion);
  const hasConsent = useSettingsStore((state) => state.hasCoachConsent);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const isQuotaExhausted = useRemainingAskCount() === 0;
  const handleAskError = useAskErrorHandler(setSendError);

  const characterCount = countCharacters(question.trim());
  const isComplete = methodId !== null && isValidQuestion(question);

  async function submitQuestion() {
    setSendError(null);
    try {
      const ask = await sendQuestion(methodId, question);
      // Text typed while the answer was loading is the next question.
      setQuestion((currentText) => (currentText === question ? '' : currentText));
      AccessibilityInfo.announceForAccessibility(
        ask.answer ?? getCoachFailureMessage(ask.failureCode),
      );
      onSent();
    } catch (error) {
      handleAskError(error);
    }
  }

  function handleSend() {
    Keyboard.dismiss();
    // Send is enabled for an incomplete form only when the quota is exhausted.
    if (!isComplete) handleAskError({ code: 'quotaExceeded' });
    else if (hasConsent) submitQuestion();
    else setIsAskingConsent(true);
  }

  function agreeAndSend() {
    setIsAskingConsent(false);
    updateSettings({ hasCoachConsent: true });
    submitQuestion();
  }

  return (
    <View style={tw`gap-3 px-4 pb-2 pt-1`}>
      {!isConfigured && <Notice message={getCoachFailureMessage('notConfigured')} />}
      <MethodField
        methodId={methodId}
        error={
          methodId === null && characterCount > 0
            ? 'Choose the method that your question is about'
            : null
        }
        onChange={setMethodId}
      />
      <TextField
        multiline
        label="Your question"
        placeholder="Ask about this method"
        note={`${characterCount}/${MAX_QUESTION_LENGTH}`}
        error={
          characterCount > MAX_QUESTION_LENGTH
            ? `Must be ${MAX_QUESTION_LENGTH} characters or fewer`
            : null
        }
        value={question}
        onChangeText={setQuestion}
      />
      <StarterQuestions methodId={methodId} question={question} onSelect={setQuestion} />
      {sendError && <Notice isError message={sendError} />}
      <View style={tw.style('gap-3', !isLargeText && 'flex-row items-center')}>
        <AppText variant="secondary" tone="muted" style={tw`shrink grow`}>
          {DISCLOSURE}
        </AppText>
        <ActionButton
          icon="send"
          label="Send"
          isLoading={isBusy}
          disabled={!isConfigured || !(isComplete || isQuotaExhausted)}
          onPress={handleSend}
          style={tw`px-5`}
        />
      </View>
      {isAskingConsent && (
        <AppDialog
          title="Send this to an AI model?"
          message={`${DISCLOSURE} Your log is never sent. Leave personal details out, and remember that answers can be wrong.`}
          cancelLabel="Not now"
          confirmLabel="Agree and send"
          onCancel={() => setIsAskingConsent(false)}
          onConfirm={agreeAndSend}
        />
      )}
    </View>
  );
}
