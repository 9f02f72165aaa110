import type { District, FeeRate } from '@headgate/domain';
import { ActionIcon } from '@mantine/core';
import { Receipt, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DialogButton } from '@/components/ui/DialogButton';
import { ListRow } from '@/components/ui/ListRow';
import { Quantity } from '@/components/ui/Quantity';
import { useDialogs } from '@/contexts/DialogContext';
import { removeFeeRate } from '@/services/resourceApi';
import { FeeRateDialog } from './FeeRateDialog';
import { formatMonth, getCurrentMonth, listLaterRates } from './months';

export function FeeRateCard({ district }: { district: District }): ReactNode {
  const { openDialog } = useDialogs();
  const { feeRates, currency, timeZone } = district;
  const currentIndex = feeRates.length - 1 - listLaterRates(feeRates, getCurrentMonth(timeZone)).length;

  function renderRemoveButton(month: string, { feeRatePerM3 }: FeeRate): ReactNode {
    const label = `Remove the rate from ${formatMonth(month)}`;
    const dialog = (
      <ConfirmDialog
        title={`${label}?`}
        message={`The rate before it, ${feeRatePerM3} ${currency} per m³, continues instead.`}
        retentionMessage="All other rates and all past fees are kept."
        confirmLabel="Remove rate"
        successMessage="Planned rate removed"
        onConfirm={() => removeFeeRate(district, month)}
      />
    );
    return (
      <ActionIcon aria-label={label} onClick={() => openDialog(dialog)}>
        <X size={17} />
      </ActionIcon>
    );
  }

  function renderRate({ effectiveMonth, feeRatePerM3 }: FeeRate, index: number): ReactNode {
    const previousRate = feeRates[index - 1];
    return (
      <ListRow
        key={effectiveMonth ?? 'first'}
        title={<Quantity value={feeRatePerM3} unit={`${currency} per m³`} />}
        subtitle={effectiveMonth ? `From ${formatMonth(effectiveMonth)}` : 'From the start'}
      >
        {index === currentIndex && <Badge label="Current" tone="success" />}
        {index > currentIndex && <Badge label="Planned" tone="primary" />}
        {index > currentIndex &&
          effectiveMonth &&
          previousRate &&
          renderRemoveButton(effectiveMonth, previousRate)}
      </ListRow>
    );
  }

  return (
    <Card
      title="Fee rates"
      accessory={
        <DialogButton
          label="Change fee rate"
          icon={Receipt}
          variant="secondary"
          dialog={<FeeRateDialog district={district} />}
        />
      }
    >
      <div role="list">{feeRates.map(renderRate).reverse()}</div>
    </Card>
  );
}
