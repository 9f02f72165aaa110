import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sortRows } from './tableModel';

const column = { getSortKey: (row) => row };

test('numbers are sorted in either direction, with unknown values last', () => {
  const property = fc.property(fc.array(fc.option(fc.integer())), fc.boolean(), (rows, isDescending) => {
    const numbers = [...Int32Array.from(rows.filter((row) => row !== null)).sort()];
    expect(sortRows(rows, { column, isDescending })).toEqual([
      ...(isDescending ? numbers.reverse() : numbers),
      ...rows.filter((row) => row === null),
    ]);
  });
  fc.assert(property, { seed: 1 });
});

test('names are sorted by their numbers, whatever their case and accents', () => {
  expect(sortRows(['Mile 12', 'mile 3', 'Écluse'], { column, isDescending: false })).toEqual([
    'Écluse',
    'mile 3',
    'Mile 12',
  ]);
});
