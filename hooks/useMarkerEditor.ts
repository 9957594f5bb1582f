import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {useLeaveGuard} from 'hooks/useLeaveGuard';
import {useSaveForm} from 'hooks/useSaveForm';
import {BAND_THRESHOLDS} from 'river/thresholds';
import {askPermission, usePermission} from 'store/permission';
import {setMarker} from 'store/watchpoints';
import {MarkerRule, Watchpoint} from 'types/records';
import {WRITE_FAILED} from 'wording/failures';
import {markerFormSchema, markerPercentSchema} from 'wording/inputs';

const NEW_MARKER: MarkerRule = {pct: BAND_THRESHOLDS.highRelative, direction: 'above', notify: false};

export const useMarkerEditor = ({id, marker}: Watchpoint) => {
  const start = marker ?? NEW_MARKER;
  const form = useForm({resolver: zodResolver(markerFormSchema), mode: 'onTouched', defaultValues: {pct: String(start.pct), direction: start.direction, notify: start.notify}});
  const {control, setValue, formState} = form;
  const [pctText, direction, wantsNotify] = useWatch({control, name: ['pct', 'direction', 'notify']});
  const isDenied = usePermission(permission => permission === 'denied');
  const [hasPrompted, setHasPrompted] = useState(false);
  const [isPrompting, setIsPrompting] = useState(false);
  const guard = useLeaveGuard(formState.isDirty);
  const {leaveSaved} = guard;

  const setNotify = useCallback(
    (isOn: boolean) => {
      if (!isOn) {
        return setValue('notify', false, {shouldDirty: true});
      }
      setIsPrompting(true);
      void askPermission().then(permission => {
        setValue('notify', permission !== 'denied', {shouldDirty: true});
        setHasPrompted(true);
        setIsPrompting(false);
      });
    },
    [setValue],
  );

  const save = useCallback((rule: MarkerRule) => setMarker(id, {...rule, notify: rule.notify && !isDenied}).then(leaveSaved), [id, isDenied, leaveSaved]);
  const {submit, isSaving, saveError} = useSaveForm(form, save);
  const removal = useMutation({mutationFn: () => setMarker(id, null), onSuccess: leaveSaved});
  const pct = markerPercentSchema.safeParse(pctText).data;

  return {
    control,
    level: pct === undefined ? null : {pct, direction},
    // Permission can be withdrawn in system settings after the switch was turned on.
    notify: isPrompting || (wantsNotify && !isDenied),
    isBlocked: isDenied && !isPrompting && (hasPrompted || wantsNotify),
    setNotify,
    submit,
    canSave: !isSaving && !isPrompting,
    remove: removal.mutate,
    writeError: removal.isError ? WRITE_FAILED : saveError,
    guard,
  };
};
