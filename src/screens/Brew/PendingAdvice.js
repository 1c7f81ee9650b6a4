import { ActionButton } from '../../components/ActionButton.js';
import { AdviceCard } from '../../components/AdviceCard.js';
import { getMethod } from '../../data/methods.js';
import { getParameters } from '../../domain/recipe.js';
import { formatFieldValue, getTasteAdvice } from '../../domain/tasteAdvice.js';
import { useTastingStore } from '../../hooks/useStores.js';

function ApplyButton({ change, tasting, recipe, onApply }) {
  // The other values come from the tasted brew, so that the next cup differs in one variable.
  const parameters = {
    ...getParameters(tasting),
    grindNote: recipe.grindNote || tasting.grindNote,
    [change.field]: change.value,
  };
  const isApplied = ['coffeeG', 'waterG', change.field].every(
    (field) => recipe[field] === parameters[field],
  );
  const value = formatFieldValue(change.field, change.value);

  if (isApplied) {
    return <ActionButton disabled variant="text" icon="check" label={`Applied ${value}`} />;
  }
  return <ActionButton label={`Apply ${value}`} onPress={() => onApply(parameters)} />;
}

/** The advice from this method's latest tasting, if there is one. */
export function PendingAdvice({ recipe, onApply }) {
  const tasting = useTastingStore((state) => state.tastingsByMethodId[recipe.id]);
  if (!tasting) return null;

  const { text, change } = getTasteAdvice(getMethod(recipe.id), tasting, tasting.taste);
  return (
    <AdviceCard title="From your last cup" text={text}>
      {change && (
        <ApplyButton change={change} tasting={tasting} recipe={recipe} onApply={onApply} />
      )}
    </AdviceCard>
  );
}
