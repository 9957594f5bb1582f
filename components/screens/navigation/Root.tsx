import {useFonts} from 'expo-font';
import {hide as hideSplash, preventAutoHideAsync} from 'expo-splash-screen';
import {useEffect} from 'react';

import {iconFont} from 'components/core';
import {LoadFailureScreen} from 'components/screens/LoadFailureScreen';
import {Navigator} from 'components/screens/navigation/Navigator';
import {useForegroundWork} from 'hooks/useForegroundWork';
import {useStore} from 'store/state';
import {fontFiles} from 'theme/typography';

void preventAutoHideAsync();

/** Keeps the splash up until the fonts and the stored data are in. */
export const Root = () => {
  const [hasFonts, fontError] = useFonts({...fontFiles, ...iconFont});
  const load = useStore(state => state.load);
  const isStarting = load === 'loading' || (!hasFonts && !fontError);
  useForegroundWork();

  useEffect(() => {
    if (!isStarting) {
      hideSplash();
    }
  }, [isStarting]);

  if (isStarting) {
    return null;
  }
  return load === 'ready' ? <Navigator /> : <LoadFailureScreen failure={load} />;
};
