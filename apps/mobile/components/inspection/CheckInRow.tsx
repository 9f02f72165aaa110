import { formatDayTime, formatDistance } from '@headgate/domain';
import { radii } from '@headgate/theme';
import { skipToken, useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ImageViewer } from '@/components/ui/ImageViewer';
import { ListRow } from '@/components/ui/ListRow';
import { MediaImage } from '@/components/ui/MediaImage';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useDistrict } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';
import type { DisplayedCheckIn } from '@/hooks/useOrderProgress';
import { getPhotoFileName } from '@/services/queueEntries';
import { formatInlineDayTime } from './orderText';

const statusAppearances = {
  sent: { icon: Check, tone: 'success', suffix: '' },
  waiting: { icon: CloudUpload, tone: 'warning', suffix: ' · waiting to send' },
  refused: { icon: CloudAlert, tone: 'danger', suffix: ' · not sent' },
} as const;

interface CheckInPhotoProps {
  mediaId: string;
  isQueued: boolean;
  title: string;
  caption: string;
}

function CheckInPhoto({ mediaId, isQueued, title, caption }: CheckInPhotoProps): ReactNode {
  const { fileStore } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const { data: localUri, isPending } = useQuery({
    queryKey: ['queuedPhoto', mediaId, isQueued],
    queryFn: isQueued ? () => fileStore.findFileUri(getPhotoFileName(mediaId)) : skipToken,
    staleTime: 'static',
    meta: { isTransient: true },
  });
  if (isQueued && isPending) return null;
  return (
    <>
      <Touchable aria-label={`Photo of ${title}`} onPress={() => setIsOpen(true)}>
        <MediaImage mediaId={mediaId} localUri={localUri} label={title} style={styles.thumbnail} />
      </Touchable>
      {isOpen && (
        <ImageViewer
          mediaId={mediaId}
          localUri={localUri}
          title={title}
          caption={caption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A point that is checked in. */
export const CheckInRow = memo(function CheckInRow({
  name,
  checkIn,
}: {
  name: string;
  checkIn: DisplayedCheckIn;
}): ReactNode {
  const { timeZone } = useDistrict();
  const nowMs = useNow();
  const { at, distanceM, note, photoRef, queueStatus } = checkIn;
  const { suffix, ...iconProps } = statusAppearances[queueStatus ?? 'sent'];
  const time = formatInlineDayTime(at, nowMs, timeZone).replace('today ', '');
  return (
    <ListRow
      {...iconProps}
      title={name}
      subtitle={`Checked in ${time} · ${formatDistance(distanceM)}${suffix}`}
      trailing={
        photoRef ? (
          <CheckInPhoto
            mediaId={photoRef}
            isQueued={Boolean(queueStatus)}
            title={name}
            caption={formatDayTime(at, nowMs, timeZone)}
          />
        ) : null
      }
    >
      {note ? (
        <Text color="textSecondary" selectable>
          {note}
        </Text>
      ) : null}
    </ListRow>
  );
});

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 56, borderRadius: radii.input } });
