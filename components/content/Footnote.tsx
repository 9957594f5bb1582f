import {Column, Text, Touchable} from 'components/core';
import {openLink} from 'device/links';
import {IS_SAMPLE} from 'network/hosts';
import {CARD_PADDING} from 'theme/layout';
import {OPEN_METEO_URL} from 'wording/limitations';

const openProvider = () => openLink(OPEN_METEO_URL);

/** The licence asks for this link beside any of the provider's data. */
export const Footnote = ({text, source = 'GloFAS (Copernicus)'}: {text?: string; source?: string}) => (
  <Column padX={CARD_PADDING} padY={4} align="flex-start">
    {text !== undefined && (
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    )}
    <Touchable role="link" onPress={openProvider}>
      <Text variant="caption" color="textSecondary">
        {IS_SAMPLE ? 'Live data would come from ' : ''}
        {source} via{' '}
        <Text variant="caption" color="accentPressed" style={{textDecorationLine: 'underline'}}>
          Open-Meteo.com
        </Text>
        , CC BY 4.0
      </Text>
    </Touchable>
  </Column>
);
