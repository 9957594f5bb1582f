import {useMutation} from '@tanstack/react-query';

import {setBackgroundChecks, useRegistration} from 'background/registration';
import {useStore} from 'store/state';
import {WRITE_FAILED} from 'wording/failures';

export const useBackgroundChecks = () => {
  const {backgroundEnabled, lastBackgroundRun} = useStore(state => state.settings);
  const registration = useRegistration();
  const {mutate, isError, isPending, variables} = useMutation({mutationFn: setBackgroundChecks});
  const refusal = `The system did not ${backgroundEnabled ? 'accept' : 'remove'} the background task. The app tries again each time you open it.`;
  return {
    isOn: isPending ? variables : backgroundEnabled,
    setOn: mutate,
    isRestricted: registration === 'restricted',
    lastRun: lastBackgroundRun,
    problem: isError ? WRITE_FAILED : registration === 'refused' ? refusal : null,
  };
};
