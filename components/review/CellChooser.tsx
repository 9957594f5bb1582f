import {PropsWithChildren} from 'react';

import {Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import {Footnote} from 'components/content/Footnote';
import {NeverShorter} from 'components/content/NeverShorter';
import {Notice} from 'components/content/Notice';
import {Screen} from 'components/content/Screen';
import {Text} from 'components/core';
import {CellCard} from 'components/review/CellCard';
import {NearbyFlows} from 'components/review/NearbyFlows';
import {WhichRiverDialog} from 'components/review/WhichRiverDialog';
import {CellChoice} from 'hooks/useCellChoice';
import {placeCoordinates} from 'wording/display';

interface Props {
  title: string;
  placeLabel: string;
  /** Of the watchpoint that Save will write. */
  id: string;
  choice: CellChoice;
  onSave: () => void;
  isSaving: boolean;
  saveError?: string;
}

/** Review and Change river: the place, the choice, the figures of the selected cell, and Save always in reach. */
export const CellChooser = ({title, placeLabel, id, choice, onSave, isSaving, saveError, children}: PropsWithChildren<Props>) => {
  const coordinates = placeCoordinates(choice.place);
  const footer = (
    <>
      {saveError !== undefined && <Notice isAlert text={saveError} />}
      <Button label="Save" onPress={onSave} disabled={!choice.selected?.reading} busy={isSaving && !choice.answer} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Card title={placeLabel} ruled={false}>
        {coordinates !== placeLabel && (
          <Text variant="small" color="textSecondary" style={{marginTop: -8}}>
            {coordinates}
          </Text>
        )}
        {children}
      </Card>
      <NearbyFlows choice={choice} />
      <NeverShorter>
        <CellCard id={id} choice={choice} />
        <Footnote />
      </NeverShorter>
      <WhichRiverDialog choice={choice} />
    </Screen>
  );
};
