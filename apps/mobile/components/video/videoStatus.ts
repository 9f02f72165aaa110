import type { Camera } from '@headgate/domain';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { BadgeProps } from '@/components/ui/Badge';
import type { IconComponent } from '@/components/ui/icons';
import type { VideoStatus } from '@/hooks/useVideoPlayer';

export const VIDEO_ASPECT_RATIO = 16 / 9;
/** The colour of the video page's letterbox. */
export const VIDEO_BACKGROUND = 'black';

export const videoBadges: Record<VideoStatus, BadgeProps> = {
  loading: { label: 'Connecting', tone: 'neutral' },
  unconfirmed: { label: 'Connecting', tone: 'neutral' },
  live: { label: 'Live', tone: 'success' },
  recording: { label: 'Not live', tone: 'warning' },
  stalled: { label: 'Not live', tone: 'warning' },
  failed: { label: 'Offline', tone: 'neutral' },
  disconnected: { label: 'Not live', tone: 'warning' },
};

export function getCameraBadge({ online }: Camera): BadgeProps {
  return online ? { label: 'Online', tone: 'success' } : videoBadges.failed;
}

export function getCameraIcon({ online }: Camera): IconComponent {
  return online ? Video : VideoOff;
}
