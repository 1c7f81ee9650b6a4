import { useState } from 'react';

import { getMethod, METHODS } from '../data/methods.js';
import { Field } from './Field.js';
import { MethodPicker } from './MethodPicker.js';
import { MethodPicture } from './MethodPicture.js';
import { SelectButton } from './SelectButton.js';

/** A required choice of method. `methodId` is null until one is chosen. */
export function MethodField({ methodId, error, onChange }) {
  const [isPicking, setIsPicking] = useState(false);
  const method = getMethod(methodId);

  return (
    <Field label="Method" note={method ? null : 'Required'} error={error}>
      <SelectButton
        label="Method"
        value={method?.name}
        placeholder="Choose a method"
        onPress={() => setIsPicking(true)}
      >
        {method && <MethodPicture method={method} size={34} />}
      </SelectButton>
      {isPicking && (
        <MethodPicker
          methods={METHODS}
          selectedId={methodId}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
