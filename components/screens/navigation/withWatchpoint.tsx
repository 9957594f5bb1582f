import {ComponentType, useEffect} from 'react';

import {useWatchpoint, WatchpointView} from 'hooks/useWatchpoint';
import {ScreenProps, WatchpointRoute} from 'routes';

/** Looks up the route's watchpoint for a screen, and closes the screen once that watchpoint is gone. */
export const withWatchpoint = (Content: ComponentType<WatchpointView>) =>
  function WatchpointScreen({route, navigation}: ScreenProps<WatchpointRoute>) {
    const view = useWatchpoint(route.params.id);
    const isGone = view === null;
    useEffect(() => {
      if (isGone) {
        navigation.popToTop();
      }
    }, [isGone, navigation]);
    return view && <Content key={route.params.id} {...view} />;
  };
