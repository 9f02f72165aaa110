import type { ReactNode } from 'react';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useDistrict, useProfile, useSession } from '@/contexts/SessionContext';

export function DistrictSheet({ onClose }: { onClose: () => void }): ReactNode {
  const options = useProfile().districts.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <OptionSheet
      title="Switch district"
      options={options}
      selectedValues={[useDistrict().id]}
      onSelect={useSession().selectDistrict}
      onClose={onClose}
    />
  );
}
