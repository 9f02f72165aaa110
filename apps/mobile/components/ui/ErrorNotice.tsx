import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { NEEDS_CONNECTION_MESSAGE } from '@/services/requestError';
import { Notice } from './Notice';

/** Shows a failed mutation; renders nothing without an error. */
export function ErrorNotice({ error }: { error: Error | null | undefined }): ReactNode {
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
