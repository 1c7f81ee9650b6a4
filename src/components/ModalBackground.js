import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useAppTheme } from '../hooks/useAppTheme.js';

const SetModalCountContext = createContext(null);

/** Hides `children` from screen readers while a modal is open, which Paper's Modal does not do. */
export function ModalBackground({ children }) {
  const { tw } = useAppTheme();
  const [modalCount, setModalCount] = useState(0);
  const isHidden = modalCount > 0;

  return (
    <SetModalCountContext value={setModalCount}>
      <View
        // Otherwise view flattening would reparent the navigator whenever `isHidden` changes.
        collapsable={false}
        accessibilityElementsHidden={isHidden}
        importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
        style={tw`flex-1`}
      >
        {children}
      </View>
    </SetModalCountContext>
  );
}

/** Marks a modal as open while the caller is mounted, and dismisses the keyboard that could cover it. */
export function useOpenModal() {
  const setModalCount = useContext(SetModalCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);
}
