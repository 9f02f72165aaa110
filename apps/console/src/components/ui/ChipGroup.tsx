import { formatNumber } from '@headgate/domain';
import { type ReactNode, useId } from 'react';
import classes from './ChipGroup.module.css';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  const groupName = useId();
  return (
    <div role="radiogroup" aria-label={label} className={classes.group}>
      {options.map((option) => (
        <label key={option.value} className={classes.chip}>
          <input
            type="radio"
            name={groupName}
            checked={option.value === value}
            onChange={() => onChange(option.value)}
          />
          {option.label}{' '}
          {option.count !== undefined && (
            <span className={classes.count}>{formatNumber(option.count, 0)}</span>
          )}
        </label>
      ))}
    </div>
  );
}
