import { createSearchMatcher } from '@headgate/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string | undefined;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  options: readonly SheetOption<Value>[];
  selectedValues: readonly Value[];
  /** Keeps the sheet open; `onSelect` then toggles the value. */
  isMultiple?: boolean;
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  selectedValues,
  isMultiple,
  onSelect,
  ...props
}: OptionSheetProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createSearchMatcher(searchText);

  function selectOption(value: Value): void {
    playSelectionHaptic();
    if (!isMultiple) props.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...props} hasOwnScrolling footer={isMultiple && <Button label="Done" onPress={props.onClose} />}>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchField label="Search" value={searchText} onChange={setSearchText} />
      )}
      <FlatList
        data={options.filter(({ label }) => matchesSearch(label))}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ListEmptyComponent={<Text color="textMuted">Nothing to choose from.</Text>}
        renderItem={({ item }) => {
          const isSelected = selectedValues.includes(item.value);
          return (
            <ListRow
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              aria-label={item.label}
              title={item.label}
              subtitle={item.description}
              disabled={item.isDisabled}
              trailing={
                isSelected ? (
                  <CircleCheck size={22} color={colors.primaryText} />
                ) : (
                  <Circle size={22} strokeWidth={1.5} color={colors.textMuted} />
                )
              }
              onPress={() => selectOption(item.value)}
            />
          );
        }}
      />
    </Sheet>
  );
}
