import type { District } from '@headgate/domain';
import { useEffect } from 'react';
import { useParams } from 'react-router';
import { useProfile } from '@/contexts/SessionContext';

const DISTRICT_ID_KEY = 'headgate.console.districtId';

/** Returns the district in the URL, or else the one opened last, or else the first. */
export function useSelectedDistrict(): District | undefined {
  const { districts } = useProfile();
  const { districtId = localStorage.getItem(DISTRICT_ID_KEY) } = useParams();
  useEffect(() => {
    if (districtId) localStorage.setItem(DISTRICT_ID_KEY, districtId);
  }, [districtId]);
  return districts.find(({ id }) => id === districtId) ?? districts[0];
}
