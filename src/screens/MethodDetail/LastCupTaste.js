import { TasteSection } from '../../components/TasteSection.js';
import { findLastEntry } from '../../domain/logQueries.js';
import { summarizeBrew } from '../../domain/recipeLabels.js';
import { useLogStore, useTastingStore } from '../../hooks/useStores.js';

/** Taste advice for the cup already tasted, else the last logged cup, else the recipe on screen. */
export function LastCupTaste({ recipe }) {
  const tasting = useTastingStore((state) => state.tastingsByMethodId[recipe.id]);
  const lastEntry = useLogStore((state) => findLastEntry(state.entries, recipe.id));
  const brew = tasting ?? lastEntry ?? { ...recipe, brewTimeSec: null };

  return (
    <TasteSection
      methodId={recipe.id}
      brew={brew}
      note={summarizeBrew({ ...brew, grindNote: '' })}
    />
  );
}
