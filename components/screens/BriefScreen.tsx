import {useMutation} from '@tanstack/react-query';

import {Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {Footnote} from 'components/content/Footnote';
import {Notice} from 'components/content/Notice';
import {Screen} from 'components/content/Screen';
import {Text} from 'components/core';
import {shareText} from 'device/share';
import {useNow} from 'hooks/useNow';
import {usePreferences} from 'hooks/usePreferences';
import {WatchpointView} from 'hooks/useWatchpoint';
import {IS_SAMPLE} from 'network/hosts';
import {writeBrief} from 'wording/brief';
import {NO_CACHE} from 'wording/failures';

export const BriefScreen = ({watchpoint, reading, season, lastError}: WatchpointView) => {
  const now = useNow();
  const preferences = usePreferences();
  const brief = reading ? writeBrief({watchpoint, reading, season, lastError, now, isSample: IS_SAMPLE}, preferences) : NO_CACHE;
  const {mutate: share, data: delivery, isError} = useMutation({mutationFn: () => shareText(brief)});
  return (
    <Screen title="Share brief">
      <Card>
        <Button label="Share" onPress={share} disabled={!reading} />
        {delivery === 'copied' && <Notice isAlert icon="copy-outline" text="This browser cannot share, so the brief was copied to the clipboard." />}
        {isError && <Notice isAlert text="The brief could not be shared. Try again, or select the text below and copy it." />}
      </Card>
      <Card>
        <Text testID="brief-text" variant="small" selectable>
          {brief}
        </Text>
      </Card>
      <Footnote />
    </Screen>
  );
};
