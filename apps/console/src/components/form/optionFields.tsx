import { createSearchMatcher } from '@headgate/domain';
import { Autocomplete, type ComboboxItem, MultiSelect, type OptionsFilter, Select } from '@mantine/core';
import { ChevronDown } from 'lucide-react';
import type { FocusEvent, ReactNode } from 'react';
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

const comboboxProps = {
  rightSection: <ChevronDown size={16} />,
  rightSectionPointerEvents: 'none',
  withScrollArea: false,
  comboboxProps: { keepMounted: false },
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
  return (
    <Select {...selectProps} data={options} allowDeselect={false} {...useFieldProps<Values, Output>(props)} />
  );
}

export function MultiSelectField<Values extends FieldValues, Output>({
  options,
  ...props
}: OptionFieldProps<Values, Output>): ReactNode {
  return <MultiSelect {...selectProps} data={options} {...useFieldProps<Values, Output>(props)} />;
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
