import { Text, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { MethodPicture } from '../../components/MethodPicture.js';
import { formatStepTimer, isStepExpired } from '../../domain/brewReading.js';
import { formatDuration, formatGrams } from '../../domain/format.js';
import { isPourStep, isSteepStep, isTimedStep } from '../../domain/recipe.js';
import { roundTo } from '../../domain/rounding.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useBrewStore } from '../../hooks/useStores.js';
import { TimerRing } from './TimerRing.js';

// Font sizes as fractions of the dial's diameter.
const FONT_SCALES = { primary: 0.3, secondary: 0.15, caption: 0.072 };
const MAX_TEXT_WIDTH_SCALE = 0.72;
const DIGIT_WIDTH_EM = 0.62;
const UNIT_SIZE_EM = 0.4;

/** Text sized to the dial. It ignores the system text size, since it has to fit inside the ring. */
function DialText({ level, dialSize, text, unit = '', ...props }) {
  const widthEm = (text.length + unit.length * UNIT_SIZE_EM) * DIGIT_WIDTH_EM;
  const fontSize = dialSize * Math.min(FONT_SCALES[level], MAX_TEXT_WIDTH_SCALE / widthEm);
  const lineHeight = Math.ceil(fontSize * 1.22);
  const isCaption = level === 'caption';
  return (
    <AppText
      variant={isCaption ? 'rowTitle' : 'display'}
      tone={isCaption ? 'muted' : 'text'}
      isTabular={!isCaption && unit === ''}
      maxFontSizeMultiplier={1}
      style={{ fontSize, lineHeight, height: lineHeight }}
      {...props}
    >
      {text}
      {unit !== '' && <Text style={{ fontSize: fontSize * UNIT_SIZE_EM }}>{unit}</Text>}
    </AppText>
  );
}

function formatSteepTimer(step, stepElapsedMs) {
  const remainingMinutes = Math.ceil((step.durationSec - stepElapsedMs / 1000) / 60);
  return remainingMinutes > 0 ? formatDuration(remainingMinutes * 60) : 'Ready';
}

function StepTimer({ step, ...props }) {
  const formatTimer = isSteepStep(step) ? formatSteepTimer : formatStepTimer;
  const text = useBrewStore(({ reading }) => formatTimer(step, reading.stepElapsedMs));
  return <DialText role="timer" text={text} {...props} />;
}

function CountIn(props) {
  const remainingSec = useBrewStore(({ reading }) => Math.ceil(-reading.stepElapsedMs / 1000));
  return (
    <DialText
      testID="count-in"
      level="primary"
      tone="accent"
      text={String(remainingSec)}
      {...props}
    />
  );
}

/** Returns 'countIn', 'active' or 'overrun'. */
function getPhase(step, stepElapsedMs) {
  if (stepElapsedMs < 0) return 'countIn';
  return isStepExpired(step, stepElapsedMs) ? 'overrun' : 'active';
}

function getCaption(recipe, step, phase) {
  if (phase === 'countIn') return 'Starting in';
  if (step.addedWaterG > 0) {
    if (recipe.waterKind !== 'yield') return isTimedStep(step) ? 'Pour to' : 'Fill to';
    return step.targetWaterG === recipe.waterG ? 'Stop at' : 'Press to';
  }
  if (!isTimedStep(step)) return 'No timer';
  return phase === 'overrun' ? 'Time is up' : 'Time left';
}

function DialFigures({ recipe, step, phase, tone, dialSize }) {
  if (step.addedWaterG > 0 && phase !== 'countIn') {
    return (
      <>
        <DialText
          testID="step-target"
          level="primary"
          dialSize={dialSize}
          text={String(roundTo(step.targetWaterG, 2))}
          unit=" g"
        />
        {isTimedStep(step) && (
          <StepTimer step={step} level="secondary" tone={tone} dialSize={dialSize} />
        )}
      </>
    );
  }
  return (
    <>
      {phase === 'countIn' && <CountIn dialSize={dialSize} />}
      {phase !== 'countIn' && isTimedStep(step) && (
        <StepTimer step={step} level="primary" tone={tone} dialSize={dialSize} />
      )}
      {!isTimedStep(step) && <MethodPicture method={recipe} size={dialSize * 0.46} />}
      {step.targetWaterG !== null && (
        <DialText
          testID="step-target"
          level="secondary"
          dialSize={dialSize}
          text={formatGrams(step.targetWaterG)}
        />
      )}
    </>
  );
}

/** The ring and its figures. The largest figure is the target while pouring, otherwise the timer. */
export function StepDial({ recipe, step, isPaused, size }) {
  const { tw, colors } = useAppTheme();
  const phase = useBrewStore(({ reading }) => getPhase(step, reading.stepElapsedMs));
  const runningTone = isPourStep(step) && phase === 'active' ? 'water' : 'accent';
  const tone = isPaused ? 'muted' : runningTone;

  return (
    <View
      style={[
        tw.style('items-center justify-center', !isTimedStep(step) && 'gap-1.5'),
        { width: size, height: size },
      ]}
    >
      <TimerRing step={step} size={size} color={colors[tone]} />
      {isPaused ? (
        <DialText
          level="caption"
          variant="title"
          tone="accent"
          dialSize={size * 1.25}
          text="Paused"
        />
      ) : (
        <DialText level="caption" dialSize={size} text={getCaption(recipe, step, phase)} />
      )}
      <DialFigures recipe={recipe} step={step} phase={phase} tone={tone} dialSize={size} />
    </View>
  );
}
