import { memo } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Deferred } from '../../components/Deferred.js';
import { DECIMAL_INPUT_PROPS, Field, TextField } from '../../components/Field.js';
import { MethodField } from '../../components/MethodField.js';
import { TastePicker } from '../../components/TastePicker.js';
import { getMethod } from '../../data/methods.js';
import { createDraft } from '../../domain/brewEntry.js';
import { formatDuration } from '../../domain/format.js';
import { MAX_NOTES_LENGTH } from '../../domain/limits.js';
import { computeRatio, formatRatio } from '../../domain/ratio.js';
import { buildRecipe } from '../../domain/recipe.js';
import { getWaterLabel } from '../../domain/recipeLabels.js';
import { countCharacters } from '../../domain/text.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';
import { useServices } from '../../hooks/useServices.js';
import { createFormValues, FIELD_PARSERS } from './entryForm.js';
import { RatingInput } from './RatingInput.js';

const RECIPE_FIELD_NAMES = ['coffeeG', 'waterG', 'tempC', 'brewTimeSec', 'grindNote'];

function getRecipeValues(methodId) {
  return createFormValues(methodId === null ? {} : createDraft(buildRecipe(getMethod(methodId))));
}

function describeBrewTime(text) {
  const { value = null } = FIELD_PARSERS.brewTimeSec(text);
  return value === null ? null : formatDuration(value);
}

function FormTextField({ control, name, getNote, ...props }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      note={getNote?.(field.value)}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

function LiveRatio({ control }) {
  const { tw } = useAppTheme();
  const [coffeeText, waterText] = useWatch({ control, name: ['coffeeG', 'waterG'] });
  const coffeeG = FIELD_PARSERS.coffeeG(coffeeText).value;
  const waterG = FIELD_PARSERS.waterG(waterText).value;
  return (
    <View
      accessible
      style={tw`-mt-1 flex-row items-center justify-between rounded-lg bg-accentTint px-3 py-2`}
    >
      <AppText variant="label">Ratio</AppText>
      <AppText testID="live-ratio" variant="header" tone="accent" isTabular>
        {coffeeG && waterG ? formatRatio(computeRatio({ coffeeG, waterG })) : '–'}
      </AppText>
    </View>
  );
}

export const EntryFields = memo(function EntryFields({ form, isNewEntry }) {
  const { tw, isLargeText } = useAppTheme();
  const { DateTimeInput } = useServices();
  const { control } = form;
  const methodId = useWatch({ control, name: 'methodId' });
  const rowStyle = tw.style('gap-3', !isLargeText && 'flex-row');
  const columnProps = { control, style: tw.style(!isLargeText && 'flex-1') };

  function setField(name, value) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  /** In a new entry, fields that still hold the old recipe's values take the new recipe's. */
  function changeMethod(nextMethodId) {
    setField('methodId', nextMethodId);
    if (!isNewEntry) return;
    const previousValues = getRecipeValues(methodId);
    const nextValues = getRecipeValues(nextMethodId);
    for (const name of RECIPE_FIELD_NAMES) {
      if (form.getValues(name) === previousValues[name]) setField(name, nextValues[name]);
    }
  }

  return (
    <>
      <MethodField methodId={methodId} onChange={changeMethod} />
      <Controller
        control={control}
        name="rating"
        render={({ field }) => <RatingInput rating={field.value} onChange={field.onChange} />}
      />
      <View style={rowStyle}>
        <FormTextField
          {...columnProps}
          {...DECIMAL_INPUT_PROPS}
          name="coffeeG"
          label="Coffee"
          unit="g"
        />
        <FormTextField
          {...columnProps}
          {...DECIMAL_INPUT_PROPS}
          name="waterG"
          label={getWaterLabel(getMethod(methodId) ?? {})}
          unit="g"
        />
      </View>
      <LiveRatio control={control} />
      <Deferred>
        <View style={rowStyle}>
          <FormTextField
            {...columnProps}
            {...DECIMAL_INPUT_PROPS}
            name="tempC"
            label="Temperature"
            unit="°C"
          />
          <FormTextField {...columnProps} name="grindNote" label="Grind note" enterKeyHint="done" />
        </View>
        <FormTextField
          control={control}
          name="brewTimeSec"
          label="Brew time"
          placeholder="Seconds or m:ss"
          getNote={describeBrewTime}
          // The decimal keypad has no colon. Android shows its default keyboard for this type.
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          enterKeyHint="done"
          selectTextOnFocus
        />
        <Field label="Date and time">
          <Controller
            control={control}
            name="brewedAt"
            render={({ field }) => (
              <DateTimeInput
                value={new Date(field.value)}
                onChange={(date) => field.onChange(date.toISOString())}
              />
            )}
          />
        </Field>
        <Field label="How did it taste?">
          <Controller
            control={control}
            name="taste"
            render={({ field }) => <TastePicker value={field.value} onChange={field.onChange} />}
          />
        </Field>
        <FormTextField
          control={control}
          name="notes"
          label="Tasting notes"
          placeholder="The beans, the flavours, what to try next"
          getNote={(text) => `${countCharacters(text)}/${MAX_NOTES_LENGTH}`}
          multiline
        />
      </Deferred>
    </>
  );
});
