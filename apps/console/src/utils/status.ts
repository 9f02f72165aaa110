import { type Camera, capitalizeText, formatAge } from '@headgate/domain';
import { statusBadges } from '@headgate/theme';
import type { BadgeProps } from '@/components/ui/Badge';
import { getServerTimeMs } from '@/services/apiClient';

export function getCameraBadge({ online }: Camera): BadgeProps {
  return statusBadges[online ? 'online' : 'offline'];
}

export function describeSteering({ ptz, hasOnvif }: Camera): string {
  if (!ptz) return 'Fixed view';
  return hasOnvif ? 'Pan, tilt and zoom' : 'Needs ONVIF settings';
}

/** Callers render again after every poll, which keeps the age current. */
export function describeAge(instant: string | null, missingText: string): string {
  return instant ? capitalizeText(formatAge(instant, getServerTimeMs())) : missingText;
}
