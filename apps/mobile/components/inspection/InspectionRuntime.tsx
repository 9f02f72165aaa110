import { type ReactNode, useEffect } from 'react';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useProfile } from '@/contexts/SessionContext';
import { useAcceptedOrders, useFieldWorkSync } from '@/hooks/useFieldWork';
import { useTrackRecording } from '@/hooks/useLocation';
import { useAppNavigation } from '@/navigation/types';
import { recoverDraft } from '@/services/checkInDraft';
import { RecordingBar } from './RecordingBar';

function TrackRecorder(): ReactNode {
  useTrackRecording();
  return <RecordingBar />;
}

/** The part of inspections that runs on every screen: uploads, track recording and draft recovery. */
export function InspectionRuntime(): ReactNode {
  const navigation = useAppNavigation();
  const { photoPicker } = useAdapters();
  const userId = useProfile().id;
  useFieldWorkSync();
  useEffect(() => {
    void recoverDraft(photoPicker, userId).then((draft) => {
      if (!draft) return;
      navigation.navigate('OrderDetail', { orderId: draft.workOrderId });
      navigation.navigate('CheckIn', draft);
    });
  }, [navigation, photoPicker, userId]);
  return useAcceptedOrders().length > 0 && <TrackRecorder />;
}
