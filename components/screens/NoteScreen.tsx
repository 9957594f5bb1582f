import {Card} from 'components/content/Card';
import {Notice} from 'components/content/Notice';
import {Screen} from 'components/content/Screen';
import {Text} from 'components/core';
import {DiscardDialog} from 'components/form/DiscardDialog';
import {InputField} from 'components/form/InputField';
import {useNoteEditor} from 'hooks/useNoteEditor';
import {WatchpointView} from 'hooks/useWatchpoint';
import {countCharacters, fitsIn} from 'utils/text';
import {WRITE_FAILED} from 'wording/failures';
import {MAX_NOTE_LENGTH, noteFormSchema} from 'wording/inputs';

// Counting a huge paste at every keystroke would stall the keyboard.
const MAX_COUNTED = 10 * MAX_NOTE_LENGTH;

export const NoteScreen = ({watchpoint}: WatchpointView) => {
  const {control, text, isUnsaved, hasWriteFailed, wasChangedElsewhere, guard} = useNoteEditor(watchpoint.id);
  const count = fitsIn(text, MAX_COUNTED) ? countCharacters(text) : `Over ${MAX_COUNTED}`;
  return (
    <Screen title="Note">
      <Card title={watchpoint.name} ruled={false}>
        {hasWriteFailed && <Notice isAlert text={WRITE_FAILED} />}
        {wasChangedElsewhere && <Notice isAlert text="This note was also changed elsewhere. Both versions are kept below." />}
        <InputField
          control={control}
          name="text"
          label="Private note"
          hint="A gauge link, a contact, how you check. It stays on this device and is never in a brief."
          multiline
          autoFocus
        />
        <Text variant="caption" color="textSecondary">
          {count} of {MAX_NOTE_LENGTH} characters · {isUnsaved ? 'Not saved yet' : text === '' ? 'Saves as you type' : 'Saved'}
        </Text>
      </Card>
      <DiscardDialog guard={guard} message={noteFormSchema.safeParse({text}).error?.issues[0]?.message ?? WRITE_FAILED} />
    </Screen>
  );
};
