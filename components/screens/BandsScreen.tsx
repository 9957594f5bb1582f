import {Card} from 'components/content/Card';
import {Screen} from 'components/content/Screen';
import {Text} from 'components/core';
import {BAND_RULES} from 'wording/bands';
import {EVIDENCE_PROMPT_MEANS, RECENT_MEDIAN_MEANS} from 'wording/limitations';

export const BandsScreen = () => (
  <Screen title="Evidence prompts">
    <Card>
      <Text>{EVIDENCE_PROMPT_MEANS}</Text>
      <Text>{RECENT_MEDIAN_MEANS}</Text>
    </Card>
    <Card title="The first band that fits is shown">
      {Object.values(BAND_RULES).map(rule => (
        <Text key={rule} variant="small">
          {rule}
        </Text>
      ))}
    </Card>
  </Screen>
);
