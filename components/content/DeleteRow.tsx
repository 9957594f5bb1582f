import {useMutation} from '@tanstack/react-query';
import {useCallback, useState} from 'react';

import {ActionRow} from 'components/content/ActionRows';
import {ConfirmDialog} from 'components/content/ConfirmDialog';
import {WRITE_FAILED} from 'wording/failures';

interface Props {
  label: string;
  question: string;
  consequence: string;
  onDelete: () => Promise<void>;
}

export const DeleteRow = ({label, question, consequence, onDelete}: Props) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const close = useCallback(() => setIsConfirming(false), []);
  const {mutate, reset, isPending, isError} = useMutation({mutationFn: onDelete, onSuccess: close});
  const ask = useCallback(() => {
    reset();
    setIsConfirming(true);
  }, [reset]);
  return (
    <>
      <ActionRow label={label} icon="trash-outline" isDeleting onPress={ask} />
      {isConfirming && (
        <ConfirmDialog
          title={question}
          message={consequence}
          confirmLabel={label}
          onConfirm={mutate}
          onCancel={close}
          busy={isPending}
          error={isError ? WRITE_FAILED : undefined}
        />
      )}
    </>
  );
};
