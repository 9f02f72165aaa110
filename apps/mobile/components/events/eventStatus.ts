import { type EventType, MAX_OUTSTANDING_COUNT } from '@headgate/domain';
import type { Tone } from '@headgate/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import type { BadgeProps } from '@/components/ui/Badge';
import { GateIcon, type IconComponent } from '@/components/ui/icons';

export const eventTypeStyles: Record<EventType, { icon: IconComponent; tone: Tone }> = {
  threshold: { icon: TriangleAlert, tone: 'danger' },
  offline: { icon: WifiOff, tone: 'neutral' },
  gateFault: { icon: Wrench, tone: 'danger' },
  gateOperated: { icon: GateIcon, tone: 'primary' },
  videoOffline: { icon: VideoOff, tone: 'warning' },
};

export const outstandingBadge: BadgeProps = { label: 'New', tone: 'danger' };

export function formatOutstandingCount(count: number): string {
  return count < MAX_OUTSTANDING_COUNT ? String(count) : `${MAX_OUTSTANDING_COUNT - 1}+`;
}
