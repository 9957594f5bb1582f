import {hide as hideSplash} from 'expo-splash-screen';
import {useEffect} from 'react';
import {FallbackProps} from 'react-error-boundary';

import {EmptyState} from 'components/content/EmptyState';
import {Screen} from 'components/content/Screen';

export const CrashScreen = ({resetErrorBoundary}: FallbackProps) => {
  // A crash during start-up would otherwise stay behind the splash.
  useEffect(() => hideSplash(), []);
  return (
    <Screen title="River Discharge Watch" left={null}>
      <EmptyState
        icon="construct-outline"
        headline="Something went wrong"
        sentence="The app hit an error. What you saved is still on this device."
        actionLabel="Retry"
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
};
