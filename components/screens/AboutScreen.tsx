import {useCallback} from 'react';

import {ActionRow, RowGroup} from 'components/content/ActionRows';
import {Card} from 'components/content/Card';
import {Screen} from 'components/content/Screen';
import {Column, Text} from 'components/core';
import {openLink} from 'device/links';
import {ABOUT_SECTIONS, CREDITS} from 'wording/about';

const LinkRow = ({label, url}: {label: string; url: string}) => {
  const open = useCallback(() => openLink(url), [url]);
  return <ActionRow role="link" label={label} icon="open-outline" onPress={open} />;
};

export const AboutScreen = () => (
  <Screen title="About and limitations">
    {ABOUT_SECTIONS.map(({title, paragraphs}) => (
      <Card key={title} title={title}>
        {paragraphs.map(paragraph => (
          <Text key={paragraph} variant="small">
            {paragraph}
          </Text>
        ))}
      </Card>
    ))}
    <Column>
      <Card title="Credits">
        <Text variant="small">{CREDITS.text}</Text>
      </Card>
      <RowGroup>
        {CREDITS.links.map(link => (
          <LinkRow key={link.url} {...link} />
        ))}
      </RowGroup>
    </Column>
  </Screen>
);
