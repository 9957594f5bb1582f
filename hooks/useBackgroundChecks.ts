import {setBackgroundChecks} from 'background/registration';
import {useEagerMutation} from 'hooks/useEagerMutation';
import {useStore} from 'store/state';

export const useBackgroundChecks = () => {
  const isEnabled = useStore(state => state.settings.backgroundEnabled);
  const {start, pending, isError} = useEagerMutation(setBackgroundChecks);
  return {isOn: pending?.value ?? isEnabled, setOn: start, hasWriteFailed: isError};
};
