import {EmptyState} from 'components/content/EmptyState';
import {Screen} from 'components/content/Screen';
import {LoadFailure} from 'store/state';
import {loadStore} from 'store/storage';

const SENTENCES: Record<LoadFailure, string> = {
  unreadable: 'This device would not read the app’s storage. Nothing has been changed or deleted.',
  newer_format: 'It was saved by a newer version of the app, so update the app. Nothing has been changed or deleted.',
};

const retry = () => void loadStore();

export const LoadFailureScreen = ({failure}: {failure: LoadFailure}) => (
  <Screen title="River Discharge Watch" left={null}>
    <EmptyState icon="folder-open-outline" headline="Could not open your data" sentence={SENTENCES[failure]} actionLabel="Retry" onAction={retry} />
  </Screen>
);
