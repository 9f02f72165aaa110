import { createSearchMatcher } from '@headgate/domain';
import { Autocomplete, type ComboboxItem, MultiSelect, type OptionsFilter, Select } from '@mantine/core';
import { ChevronDown } from 'lucide-react';
import { type ComponentProps, type FocusEvent, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useFieldProps } from './useFieldProps';

/** Typing narrows a longer list. */
const MAX_RENDERED_OPTION_COUNT = 100;

type OptionFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: ComboboxItem[];
};

function createOptionsFilter(getText: (option: ComboboxItem) => string): OptionsFilter {
  return ({ options, search, limit }) => {
    const items = options.filter((option) => 'value' in option);
    const exactItem = items.find(({ value }) => value === search);
    // A complete value is followed by every alternative.
    if (exactItem) return [...new Set([exactItem, ...items])];
    const matchesSearch = createSearchMatcher(search);
    return items.filter((option) => matchesSearch(getText(option))).slice(0, limit);
  };
}

/**
 * Mantine discards typed text on Tab, and on Enter submits the form with the previous value. These handlers
 * call `onMatch` instead if the text identifies one option.
 */
function createTypedTextHandlers(
  options: ComboboxItem[],
  selectedText: string,
  onMatch: (value: string) => void,
): Pick<ComponentProps<'input'>, 'onBlur' | 'onKeyDown'> {
  function selectMatch(text: string): void {
    if (text === selectedText || text.trim() === '') return;
    const matchesText = createSearchMatcher(text);
    const matches = options.filter(({ label }) => matchesText(label));
    const exactMatches = matches.filter(({ label }) => label.length === text.trim().length);
    const [match, ...otherMatches] = exactMatches.length > 0 ? exactMatches : matches;
    if (match && otherMatches.length === 0) onMatch(match.value);
  }

  return {
    onBlur: ({ currentTarget }) => selectMatch(currentTarget.value),
    onKeyDown(event) {
      if (event.key !== 'Enter' || event.currentTarget.value === selectedText) return;
      event.preventDefault();
      // Mantine selects the option that the arrow keys have highlighted.
      if (!event.currentTarget.hasAttribute('aria-activedescendant')) selectMatch(event.currentTarget.value);
    },
  };
}

const comboboxProps = {
  rightSection: <ChevronDown size={16} />,
  rightSectionPointerEvents: 'none',
  withScrollArea: false,
  comboboxProps: { keepMounted: false, preventPositionChangeWhenVisible: false },
  onFocus: (event: FocusEvent<HTMLInputElement>) => event.target.select(),
} as const;

const selectProps = {
  ...comboboxProps,
  searchable: true,
  limit: MAX_RENDERED_OPTION_COUNT,
  checkIconPosition: 'right',
  placeholder: 'Type to search',
  nothingFoundMessage: 'No matches',
  filter: createOptionsFilter(({ label }) => label),
} as const;

export function SelectField<Values extends FieldValues, Output>({
  options,
  ...props
}: OptionFieldProps<Values, Output>): ReactNode {
  const fieldProps = useFieldProps<Values, Output>(props);
  const selectedText = options.find(({ value }) => value === fieldProps.value)?.label ?? '';
  const handlers = createTypedTextHandlers(options, selectedText, fieldProps.onChange);
  return <Select {...selectProps} data={options} allowDeselect={false} {...fieldProps} {...handlers} />;
}

export function MultiSelectField<Values extends FieldValues, Output>({
  options,
  ...props
}: OptionFieldProps<Values, Output>): ReactNode {
  const fieldProps = useFieldProps<Values, Output>(props);
  const [searchText, setSearchText] = useState('');
  const handlers = createTypedTextHandlers(options, '', (value) => {
    fieldProps.onChange([...new Set([...fieldProps.value, value])]);
    setSearchText('');
  });
  return (
    <MultiSelect
      {...selectProps}
      data={options}
      searchValue={searchText}
      onSearchChange={setSearchText}
      {...fieldProps}
      {...handlers}
    />
  );
}

/** Free text with suggestions, which are listed and searched by `describeValue`. */
export function AutocompleteField<Values extends FieldValues, Output>({
  suggestions,
  describeValue = String,
  ...props
}: FieldProps<Values, Output> & {
  suggestions: string[];
  placeholder?: string;
  describeValue?: (value: string) => string;
}): ReactNode {
  return (
    <Autocomplete
      {...comboboxProps}
      data={suggestions}
      filter={createOptionsFilter(({ value }) => describeValue(value))}
      renderOption={({ option }) => describeValue(option.value)}
      {...useFieldProps<Values, Output>(props)}
    />
  );
}
