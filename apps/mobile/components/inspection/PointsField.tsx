import { compareByName, formatCount } from '@headgate/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PickerButton } from '@/components/ui/PickerButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useStations } from '@/hooks/useStations';

interface PointsFieldProps {
  /** Station ids in visiting order. */
  value: string[];
  error: string | undefined;
  onChange: (pointIds: string[]) => void;
}

export function PointsField({ value, error, onChange }: PointsFieldProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const { data: stations, error: loadError } = useStations();
  const options = [...(stations ?? [])]
    .sort(compareByName)
    .map(({ id, name }) => ({ value: id, label: name }));
  const togglePoint = (id: string): void =>
    onChange(value.includes(id) ? value.filter((item) => item !== id) : [...value, id]);

  function movePointUp(index: number): void {
    const pointIds = [...value];
    pointIds.splice(index - 1, 0, ...pointIds.splice(index, 1));
    onChange(pointIds);
  }

  return (
    <Field
      label="Points"
      error={error ?? (stations ? undefined : loadError?.message)}
      hint={
        stations?.length === 0
          ? 'This district has no stations yet. An administrator can add them.'
          : undefined
      }
    >
      <PickerButton
        label="Points"
        icon={MapPin}
        hasMenu
        isInvalid={Boolean(error)}
        value={value.length > 0 ? formatCount(value.length, 'station') : 'Choose stations'}
        onPress={() => setIsChoosing(true)}
      />
      {value.map((id, index) => {
        const name = options.find((option) => option.value === id)?.label ?? 'Deleted station';
        return (
          <Row key={id} gap={6}>
            <Text variant="number" color="textMuted" isCentered style={{ minWidth: 32 }}>
              {index + 1}
            </Text>
            <Column fill>
              <Text variant="item">{name}</Text>
            </Column>
            {index > 0 && (
              <IconButton icon={ArrowUp} label={`Move ${name} up`} onPress={() => movePointUp(index)} />
            )}
            <IconButton icon={X} label={`Remove ${name}`} onPress={() => togglePoint(id)} />
          </Row>
        );
      })}
      {isChoosing && (
        <OptionSheet
          title="Points"
          subtitle="Choose them in the order of the round."
          isMultiple
          options={options}
          selectedValues={value}
          onSelect={togglePoint}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
}
