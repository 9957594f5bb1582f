import {ActionRow, RowGroup} from 'components/content/ActionRows';
import {Card} from 'components/content/Card';
import {Screen} from 'components/content/Screen';
import {Text} from 'components/core';
import {BackgroundChecksCard} from 'components/settings/BackgroundChecksCard';
import {DeleteAllRow} from 'components/settings/DeleteAllRow';
import {useOpen} from 'hooks/useOpen';

export const SettingsScreen = () => {
  return (
    <Screen title="Settings" isTab>
      <BackgroundChecksCard />
      <Card title="Units">
        <Text variant="small">
          Discharge is in cubic metres a second (m³/s); 1 m³/s is about 35.3 cubic feet a second. Dates are the model’s UTC days, and fetch times are local.
        </Text>
      </Card>
      <RowGroup>
        <ActionRow label="About and limitations" onPress={useOpen('About')} />
        <DeleteAllRow />
      </RowGroup>
    </Screen>
  );
};
