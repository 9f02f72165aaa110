import {
  compareByName,
  createSearchMatcher,
  formatLocalDate,
  stationStatuses,
  type StationStatus,
  toLocalDate,
} from '@headgate/domain';
import { statusBadges } from '@headgate/theme';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Video from 'lucide-react-native/icons/video';
import Waves from 'lucide-react-native/icons/waves';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { DistrictSheet } from '@/components/account/DistrictSheet';
import { DispatchSummaryRow } from '@/components/dispatch/DispatchSummaryRow';
import { DistrictSummary } from '@/components/stations/DistrictSummary';
import { StationRow } from '@/components/stations/StationRow';
import { countByStatus } from '@/components/stations/stationStatus';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenList } from '@/components/ui/ScreenList';
import { SearchField } from '@/components/ui/SearchField';
import { Column } from '@/components/ui/Stack';
import { TabScreen } from '@/components/ui/TabScreen';
import { useDistrict, usePermission, useProfile } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';
import { useStations } from '@/hooks/useStations';
import { useAppNavigation } from '@/navigation/types';

export function HomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const district = useDistrict();
  const hasSeveralDistricts = useProfile().districts.length > 1;
  const canAdminister = usePermission('system:administer');
  const query = useStations();
  const [searchText, setSearchText] = useState('');
  const [statusFilter, setStatusFilter] = useState<StationStatus | null>(null);
  const [isSwitchingDistrict, setIsSwitchingDistrict] = useState(false);

  const stations = useMemo(
    () =>
      [...(query.data ?? [])].sort(
        (first, second) =>
          stationStatuses.indexOf(first.status) - stationStatuses.indexOf(second.status) ||
          compareByName(first, second),
      ),
    [query.data],
  );
  const matchesSearch = createSearchMatcher(searchText);
  const visibleStations = stations.filter(
    ({ name, status }) => (!statusFilter || status === statusFilter) && matchesSearch(name),
  );
  const statusOptions = [
    { value: null, label: 'All', count: stations.length },
    ...stationStatuses.map((value) => ({
      value,
      label: statusBadges[value].label,
      count: countByStatus(stations, value),
    })),
  ];
  const openStationForm = (): void => navigation.navigate('StationForm');

  const header = (
    <Column style={styles.header}>
      <OfflineBar query={query} />
      {stations.length > 0 && (
        <>
          <DistrictSummary stations={stations} />
          <DispatchSummaryRow />
          <Column gap={4}>
            <SearchField label="Search stations" value={searchText} onChange={setSearchText} />
            <ChipGroup
              isScrollable
              label="Status"
              options={statusOptions}
              value={statusFilter}
              onChange={setStatusFilter}
            />
          </Column>
        </>
      )}
    </Column>
  );
  const emptyContent = (
    <QueryView query={query} skeletonHeights={[100, 62, 44, 76, 76, 76, 76]}>
      {() =>
        stations.length > 0 ? (
          <EmptyState icon={Search} title="No matching stations" message="Try another name or status." />
        ) : (
          <EmptyState
            icon={Waves}
            title="No stations yet"
            message={
              canAdminister
                ? 'Add the first measuring point to see its flow and level here and on the map.'
                : 'Stations appear here once an administrator adds them.'
            }
          >
            {canAdminister && <Button label="Add station" icon={Plus} onPress={openStationForm} />}
          </EmptyState>
        )
      }
    </QueryView>
  );

  return (
    <TabScreen
      title={district.name}
      caption={formatLocalDate(toLocalDate(useNow(), district.timeZone), 'EEEE d MMMM')}
      onTitlePress={hasSeveralDistricts ? () => setIsSwitchingDistrict(true) : undefined}
      actions={
        <>
          <IconButton icon={Video} label="Video" onPress={() => navigation.navigate('Cameras')} />
          <IconButton icon={CalendarClock} label="Dispatch" onPress={() => navigation.navigate('Dispatch')} />
        </>
      }
    >
      <ScreenList
        hasFloatingButton={canAdminister}
        data={visibleStations}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <StationRow station={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyContent}
      />
      {canAdminister && stations.length > 0 && (
        <FloatingButton label="Add station" onPress={openStationForm} />
      )}
      {isSwitchingDistrict && <DistrictSheet onClose={() => setIsSwitchingDistrict(false)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 6 } });
