import type { Station } from '@headgate/domain';

export function getStationPath({ districtId, id }: Station): string {
  return `/districts/${districtId}/stations/${id}`;
}
