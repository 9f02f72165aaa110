import { useSearchParams } from 'react-router';

/** `sort` is a column's title, with a leading `-` for descending order. */
type TableParams = Record<'search' | 'filter' | 'sort' | 'page', string>;

/** Keeps a table's view in the URL, so that Back and a reload restore it. Any other change resets `page`. */
export function useTableParams(): [TableParams, (changes: Partial<TableParams>) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const params = { search: '', filter: '', sort: '', page: '', ...Object.fromEntries(searchParams) };

  function updateParams(changes: Partial<TableParams>): void {
    const entries = Object.entries({ ...params, page: '', ...changes }).filter(([, value]) => value);
    setSearchParams(entries, { replace: true, flushSync: true, preventScrollReset: !changes.page });
  }

  return [params, updateParams];
}
