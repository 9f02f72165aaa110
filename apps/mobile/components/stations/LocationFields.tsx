import {
  coordinateFieldsSchema,
  type Coordinates,
  parseCoordinatePair,
  type StationCreate,
  type StationFormValues,
} from '@headgate/domain';
import { radii } from '@headgate/theme';
import { type ReactNode, useMemo } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { buildMapSites } from '@/components/map/mapSites';
import { MapView } from '@/components/map/MapView';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useStations } from '@/hooks/useStations';

/** The decimal keypads of both platforms lack the minus sign. */
export const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function LocationFields({
  form: { control, setValue, formState },
}: {
  form: UseFormReturn<StationFormValues, unknown, StationCreate>;
}): ReactNode {
  const sites = useStations((stations) => buildMapSites(stations, [])).data;
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const pin = useMemo(() => coordinateFieldsSchema.safeParse({ lat, lng }).data, [lat, lng]);

  function setText(name: keyof Coordinates, text: string): void {
    setValue(name, text, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  function setCoordinates(coordinates: Coordinates): void {
    for (const name of ['lat', 'lng'] as const) setText(name, String(Number(coordinates[name].toFixed(6))));
  }

  function renderField(name: keyof Coordinates, label: string, previousText: string): ReactNode {
    function handleText(text: string): void {
      // Only a paste is split; a typed pair would be split after its first longitude digit.
      const pair = Math.abs(text.length - previousText.length) > 1 && parseCoordinatePair(text);
      if (pair) setCoordinates(pair);
      else setText(name, text);
    }
    return (
      <FormTextField
        control={control}
        name={name}
        label={label}
        fill
        keyboardType={SIGNED_DECIMAL_KEYBOARD}
        onChangeText={handleText}
      />
    );
  }

  return (
    <>
      <Row align="flex-start">
        {renderField('lat', 'Latitude', lat)}
        {renderField('lng', 'Longitude', lng)}
      </Row>
      <View style={styles.map}>
        <MapView
          sites={sites}
          pin={pin}
          onMessage={(message) => message.type === 'mapPress' && setCoordinates(message.coordinates)}
        />
      </View>
      <Text variant="caption">Type or paste the coordinates, or tap the map.</Text>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: radii.input, overflow: 'hidden' } });
