import { isZeroVelocity, type PtzVelocity, ZERO_VELOCITY } from '@headgate/domain';
import { useEffect, useMemo, useState } from 'react';
import { sendPtz } from '@/services/cameraApi';
import { isOfflineStore } from '@/services/connection';
import { createPtzSender } from '@/services/ptzSender';
import { NEEDS_CONNECTION_MESSAGE } from '@/services/requestError';
import { useStore } from '@/utils/store';

interface PtzControl {
  setVelocity: (axes: Partial<PtzVelocity>) => void;
  isDisabled: boolean;
  /** Why the camera does not move. */
  errorMessage: string | undefined;
}

/** Stops the camera when the connection is lost or the component unmounts. */
export function usePtz(cameraId: string): PtzControl {
  const isOffline = useStore(isOfflineStore);
  const [errorMessage, setErrorMessage] = useState<string>();
  const setVelocity = useMemo(
    () =>
      createPtzSender((velocity) =>
        sendPtz(cameraId, velocity).then(
          () => {
            if (!isZeroVelocity(velocity)) setErrorMessage(undefined);
          },
          (error: Error) => setErrorMessage(isOfflineStore.getValue() ? undefined : error.message),
        ),
      ),
    [cameraId],
  );
  useEffect(() => (isOffline ? undefined : () => setVelocity(ZERO_VELOCITY)), [isOffline, setVelocity]);
  return {
    setVelocity,
    isDisabled: isOffline,
    errorMessage: isOffline ? NEEDS_CONNECTION_MESSAGE : errorMessage,
  };
}
