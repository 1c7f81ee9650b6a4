import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton.js';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { LoadingState } from '../../components/LoadingState.js';
import { Notice } from '../../components/Notice.js';
import { Touchable } from '../../components/Touchable.js';
import { PLAN_LABELS } from '../../constants/plans.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

function PlanOption({ plan, isSelected, isOwned, disabled, onPress }) {
  const { tw, colors, isLargeText } = useAppTheme();
  const { name, period, terms } = PLAN_LABELS[plan.id];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled || isOwned}
      onPress={onPress}
      style={tw.style(
        'gap-x-3 rounded-xl border-2 px-3.5 py-2',
        isSelected ? 'border-accent bg-accentTint' : 'border-hairline',
        !isLargeText && 'flex-row items-center',
      )}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? colors.accent : colors.fieldBorder}
      />
      <View style={tw`shrink grow`}>
        <AppText variant="rowTitle">{name}</AppText>
        <AppText variant="secondary" tone="muted">
          {isOwned ? 'Your current plan' : terms}
        </AppText>
      </View>
      <View style={tw.style(!isLargeText && 'items-end')}>
        <AppText variant="header">{plan.price}</AppText>
        <AppText variant="secondary" tone="muted">
          {period}
        </AppText>
      </View>
    </Touchable>
  );
}

export function PlanList({
  status,
  plans,
  reloadPlans,
  selectedId,
  ownedPlanId,
  disabled,
  onSelect,
}) {
  const { tw } = useAppTheme();

  if (status === 'loading') {
    return <LoadingState message="Loading prices…" style={tw`min-h-52 rounded-xl bg-surface`} />;
  }
  if (status === 'error') {
    return (
      <Notice isError message="Prices could not be loaded. Check your connection.">
        <ActionButton variant="outlined" label="Try again" onPress={reloadPlans} />
      </Notice>
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={tw`gap-2`}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan.id === selectedId}
          isOwned={plan.id === ownedPlanId}
          disabled={disabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}
