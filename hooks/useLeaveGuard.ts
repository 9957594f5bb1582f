import {NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';

/**
 * Holds a screen open while it has unsaved input. `saveFirst` gets a chance to save it and says whether it did;
 * otherwise the user is asked.
 */
export const useLeaveGuard = (hasUnsavedInput: boolean, saveFirst?: () => Promise<boolean>) => {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, ({data: {action}}) => {
    void (async () => {
      if (isSaved.current || (await saveFirst?.())) {
        navigation.dispatch(action);
      } else {
        setHeldAction(action);
      }
    })();
  });

  const stay = useCallback(() => setHeldAction(null), []);

  const discard = useCallback(() => {
    setHeldAction(null);
    if (heldAction) {
      navigation.dispatch(heldAction);
    }
  }, [heldAction, navigation]);

  const leaveSaved = useCallback(() => {
    // A double tap on Save must not go back twice.
    if (!isSaved.current) {
      isSaved.current = true;
      navigation.goBack();
    }
  }, [navigation]);

  return {isConfirming: heldAction !== null, stay, discard, leaveSaved};
};

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;
