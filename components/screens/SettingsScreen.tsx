import {ActionRow, RowGroup} from 'components/content/ActionRows';
import {Screen} from 'components/content/Screen';
import {BackgroundChecksCard} from 'components/settings/BackgroundChecksCard';
import {CopyRows} from 'components/settings/CopyRows';
import {DeleteAllRow} from 'components/settings/DeleteAllRow';
import {UnitsCard} from 'components/settings/UnitsCard';
import {useOpen} from 'hooks/useOpen';

export const SettingsScreen = () => {
  return (
    <Screen title="Settings" isTab>
      <BackgroundChecksCard />
      <UnitsCard />
      <CopyRows />
      <RowGroup>
        <ActionRow label="About and limitations" onPress={useOpen('About')} />
        <DeleteAllRow />
      </RowGroup>
    </Screen>
  );
};
