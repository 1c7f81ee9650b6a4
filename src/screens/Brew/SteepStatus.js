import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { isStepExpired } from '../../domain/brewReading.js';
import { getSteepReadyAtMs } from '../../domain/brewSession.js';
import { formatDayAndTime } from '../../domain/dates.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useBrewStore, useClockStore } from '../../hooks/useStores.js';

export function SteepStatus({ brew: { recipe, session } }) {
  const { tw, familyColors } = useAppTheme();
  const localDay = useClockStore((state) => state.localDay);
  const step = recipe.steps[session.stepIndex];
  const isReady = useBrewStore(({ reading }) => isStepExpired(step, reading.stepElapsedMs));
  const readyTime = formatDayAndTime(getSteepReadyAtMs(session, recipe.steps), localDay);

  return (
    <Card style={[tw`gap-0 px-3 py-2.5`, { backgroundColor: familyColors[recipe.family].tint }]}>
      <AppText variant="title" style={tw`text-center`}>
        {isReady ? 'Finished' : 'Ready'} {readyTime}
      </AppText>
      <AppText variant="secondary" tone="muted" style={tw`text-center`}>
        {isReady ? 'Tap Next for the last steps.' : 'You can close the app until then.'}
      </AppText>
    </Card>
  );
}
