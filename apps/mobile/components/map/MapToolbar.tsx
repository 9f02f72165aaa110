import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { useAppNavigation } from '@/navigation/types';
import type { MapSite } from '@/webviews/map/protocol';
import { type MarkerFilter, markerFilters } from './mapSites';

interface MapToolbarProps {
  /** Undefined until stations and gates have loaded, so that no count is too low. */
  sites: readonly MapSite[] | undefined;
  filter: MarkerFilter;
  onFilterChange: (filter: MarkerFilter) => void;
}

export function MapToolbar({ sites, filter, onFilterChange }: MapToolbarProps): ReactNode {
  const navigation = useAppNavigation();
  const markers = sites?.flatMap((site) => site.markers);
  const options = (['All', 'Gates', 'Alarm'] as const).map((value) => ({
    value,
    label: value,
    count: value === 'All' ? undefined : markers?.filter(markerFilters[value]).length,
  }));
  return (
    <Row align="flex-start" justify="space-between" style={styles.toolbar}>
      <View style={styles.filters}>
        <ChipGroup label="Show" options={options} value={filter} onChange={onFilterChange} />
      </View>
      <IconButton
        icon={CalendarClock}
        label="Dispatch"
        isLabelVisible
        onPress={() => navigation.navigate('Dispatch')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: 2, pointerEvents: 'box-none' },
  filters: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
});
