import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { PLAN_LABELS } from '../../constants/plans.js';
import { formatDate } from '../../domain/dates.js';
import { FREE_DAILY_ASK_LIMIT, FREE_ENTRY_LIMIT } from '../../domain/limits.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useIsPro } from '../../hooks/useIsPro.js';
import { useManageSubscription } from '../../hooks/useManageSubscription.js';
import { useEntitlementStore } from '../../hooks/useStores.js';
import { ActionRow } from './SettingsRows.js';

function describeStatus({ plan, expiresAt }, isPro) {
  if (isPro) {
    return {
      title: `Pourwell Pro, ${PLAN_LABELS[plan].name}`,
      text: plan === 'lifetime' ? 'Yours for life.' : `Paid until ${formatDate(expiresAt)}.`,
    };
  }
  const limits = `${FREE_ENTRY_LIMIT} log entries and ${FREE_DAILY_ASK_LIMIT} coach asks a day.`;
  return {
    title: 'Free plan',
    text: expiresAt ? `Pro ended on ${formatDate(expiresAt)}. ${limits}` : limits,
  };
}

export function ProSection() {
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const manageSubscription = useManageSubscription();
  const { title, text } = describeStatus(entitlement, isPro);
  const hasLifetime = isPro && entitlement.plan === 'lifetime';

  return (
    <View>
      <Card style={tw.style('mb-2', isPro && 'bg-accentTint')}>
        <View style={tw`gap-0.5`}>
          <AppText role="heading" aria-level={2} variant="title">
            {title}
          </AppText>
          <AppText tone="muted">{text}</AppText>
        </View>
        {entitlement.purchaseRef !== null && (
          <View>
            <AppText variant="secondary" tone="muted">
              Purchase reference
            </AppText>
            <AppText variant="rowTitle" selectable>
              {entitlement.purchaseRef}
            </AppText>
          </View>
        )}
        {!hasLifetime && (
          <ActionButton
            variant={isPro ? 'outlined' : 'filled'}
            label={isPro ? 'Change plan' : 'Go Pro'}
            onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
          />
        )}
      </Card>
      <ActionRow
        role="link"
        icon="credit-card-outline"
        trailingIcon="open-in-new"
        title="Manage or cancel subscription"
        onPress={manageSubscription}
      />
      <ActionRow
        icon="restore"
        title="Restore purchase"
        onPress={() => navigation.navigate('Restore')}
      />
    </View>
  );
}
