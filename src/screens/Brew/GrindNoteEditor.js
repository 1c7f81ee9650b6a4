import { Field, InputBox } from '../../components/Field.js';
import { Stepper } from '../../components/Stepper.js';
import { hasGrinderSetting, stepGrinderSetting } from '../../domain/grindNote.js';
import { MAX_GRIND_NOTE_LENGTH } from '../../domain/limits.js';
import { useAppTheme } from '../../hooks/useAppTheme.js';

export function GrindNoteEditor({ grindNote, onChange }) {
  const { tw } = useAppTheme();
  const canStep = hasGrinderSetting(grindNote);

  return (
    <Field label="Grind note" note="Optional" style={tw`border-t border-hairline pt-3`}>
      <Stepper
        name="grinder setting"
        canDecrease={canStep}
        canIncrease={canStep}
        onStep={(direction) => onChange(stepGrinderSetting(grindNote, direction))}
      >
        <InputBox
          label="Grind note"
          placeholder="Grinder setting"
          maxLength={MAX_GRIND_NOTE_LENGTH}
          enterKeyHint="done"
          value={grindNote}
          onChangeText={onChange}
          style={tw`flex-1 bg-background`}
        />
      </Stepper>
    </Field>
  );
}
