import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';

interface PeriodPickerProps {
  title: string;
  /** `month`, `year` and so on, for the buttons' labels. */
  unitName: string;
  isLatest: boolean;
  onStep: (direction: -1 | 1) => void;
  onOpen: () => void;
}

/** The shown period as a button that opens a picker, between steps to its neighbours. */
export function PeriodPicker({ title, unitName, isLatest, onStep, onOpen }: PeriodPickerProps): ReactNode {
  return (
    <Row>
      <IconButton icon={ChevronLeft} label={`Previous ${unitName}`} onPress={() => onStep(-1)} />
      <Column fill>
        <IconButton icon={Calendar} label={title} isLabelVisible onPress={onOpen} />
      </Column>
      <IconButton
        icon={ChevronRight}
        label={`Next ${unitName}`}
        disabled={isLatest}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
