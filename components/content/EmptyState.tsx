import {Button} from 'components/content/Button';
import {Column, Icon, IconName, Text} from 'components/core';
import {useContentSize} from 'hooks/useContentSize';

interface Props {
  icon: IconName;
  headline: string;
  sentence: string;
  actionLabel: string;
  onAction: () => void;
}

/** For an empty or failed screen: a picture, a headline, one sentence and one way forward. */
export const EmptyState = ({icon, headline, sentence, actionLabel, onAction}: Props) => (
  <Column fill="card" padX={24} padY={32} gap={16} justify="center" style={{flexGrow: 1}}>
    <Column fill="tint" align="center" justify="center" style={{width: 112, height: 112, borderRadius: 56, alignSelf: 'center'}}>
      <Icon name={icon} size={56} />
    </Column>
    <Text role="heading" variant={useContentSize().hasLargeText ? 'title' : 'headline'} centered>
      {headline}
    </Text>
    <Text color="textSecondary" centered>
      {sentence}
    </Text>
    <Button label={actionLabel} onPress={onAction} />
  </Column>
);
