import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect } from 'react';
import { NEEDS_CONNECTION_MESSAGE } from '@/services/requestError';
import { announceLiveChange } from '@/utils/accessibility';
import { Notice } from './Notice';

/** Shows a failed mutation; renders nothing without an error. */
export function ErrorNotice({ error }: { error: Error | null | undefined }): ReactNode {
  useEffect(() => {
    if (error) announceLiveChange(error.message);
  }, [error]);
  return (
    error && (
      <Notice
        tone="danger"
        message={error.message}
        icon={error.message === NEEDS_CONNECTION_MESSAGE ? WifiOff : undefined}
      />
    )
  );
}
