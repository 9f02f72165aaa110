import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect } from 'react';
import { isOutcomeUnknown, NEEDS_CONNECTION_MESSAGE } from '@/services/requestError';
import { announceLiveChange } from '@/utils/accessibility';
import { Notice } from './Notice';
import { Text } from './Text';

interface ErrorNoticeProps {
  error: Error | null | undefined;
  /** Added if the server may have carried out the request all the same. */
  unknownOutcomeText?: string | undefined;
}

/** Shows a failed mutation; renders nothing without an error. */
export function ErrorNotice({ error, unknownOutcomeText }: ErrorNoticeProps): ReactNode {
  useEffect(() => {
    if (error) announceLiveChange(error.message);
  }, [error]);
  return (
    error && (
      <Notice
        tone="danger"
        message={error.message}
        icon={error.message === NEEDS_CONNECTION_MESSAGE ? WifiOff : undefined}
      >
        {unknownOutcomeText !== undefined && isOutcomeUnknown(error) && (
          <Text variant="caption" color="textSecondary">
            {unknownOutcomeText}
          </Text>
        )}
      </Notice>
    )
  );
}
