import {
  coordinateFieldsSchema,
  type Coordinates,
  parseCoordinatePair,
  type StationCreate,
  type StationFormValues,
} from '@headgate/domain';
import { Input, SimpleGrid, type TextInputProps } from '@mantine/core';
import type { ReactNode, SyntheticEvent } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { StationMap } from '@/components/map/StationMap';
import { useStations } from '@/hooks/useResources';
import classes from './StationDialog.module.css';

export function LocationFields({
  form,
}: {
  form: UseFormReturn<StationFormValues, unknown, StationCreate>;
}): ReactNode {
  const { control } = form;
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });

  function setPosition(position: Coordinates): void {
    for (const name of ['lat', 'lng'] as const) {
      form.setValue(name, String(Number(position[name].toFixed(6))), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  function splitPair(event: SyntheticEvent, text: string): void {
    const position = parseCoordinatePair(text);
    if (!position) return;
    event.preventDefault();
    setPosition(position);
  }

  // A pasted pair is split at once. A typed pair is split when the field is left, and so is complete.
  const pairHandlers: Pick<TextInputProps, 'onPaste' | 'onBeforeInput' | 'onBlur'> = {
    onPaste: (event) => splitPair(event, event.clipboardData.getData('text')),
    onBeforeInput: (event) => splitPair(event, event.data),
    onBlur: (event) => splitPair(event, event.target.value),
  };

  return (
    <>
      <Input.Wrapper description="Click the map, or paste both numbers into one field: 43.41,&nbsp;-114.25">
        <SimpleGrid cols={2} spacing="sm">
          <TextField {...pairHandlers} control={control} name="lat" label="Latitude" />
          <TextField {...pairHandlers} control={control} name="lng" label="Longitude" />
        </SimpleGrid>
      </Input.Wrapper>
      <div className={classes.map}>
        <StationMap
          stations={useStations().data}
          pin={coordinateFieldsSchema.safeParse({ lat, lng }).data}
          onPick={setPosition}
        />
      </div>
    </>
  );
}
