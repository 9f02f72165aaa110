import { buildNotificationContent, type NotificationContent } from '@headgate/domain';
import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Row } from '@/components/ui/Stack';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { setApiSession } from '@/services/apiClient';
import { fetchEventPage } from '@/services/eventApi';
import { loadSession } from '@/services/sessionStorage';
import { useStore } from '@/utils/store';
import { addToTray, pushSystemStore, tapNotification, updatePushSystem } from '../adapters/fakePushSystem';
import { localTokenStore } from '../adapters/localTokenStore';

const VISIBLE_NOTIFICATION_COUNT = 4;

/** Closes the app, runs `action`, and starts the app again. */
function runWhileAppIsClosed(action: () => void): void {
  const frame = document.querySelector<HTMLIFrameElement>('iframe[title="Phone"]');
  if (!frame) throw new Error('the workbench has no iframe titled "Phone"');
  frame.onload = () => {
    frame.onload = null;
    action();
    frame.src = location.href;
  };
  frame.src = 'about:blank';
}

async function loadLatestNotification(): Promise<NotificationContent> {
  const session = await loadSession(localTokenStore);
  if (!session?.districtId) throw new Error('Sign in and choose a district first.');
  setApiSession({ ...session, onUnauthenticated: () => setApiSession(null) });
  const [event] = (await fetchEventPage(session.districtId, { limit: 1 })).items;
  if (!event) throw new Error('This district has no events.');
  return buildNotificationContent(event);
}

export function PushPanel(): ReactNode {
  const { permission, tray } = useStore(pushSystemStore);
  const [error, setError] = useState<Error | null>(null);

  function emitLatestEvent(emit: (content: NotificationContent) => void): void {
    setError(null);
    loadLatestNotification().then(emit).catch(setError);
  }

  return (
    <>
      <SectionTitle>Notifications</SectionTitle>
      <Row wrap gap={4}>
        <Chip label="Push the latest event" onPress={() => emitLatestEvent(addToTray)} />
        <Chip
          label="Open it at cold start"
          onPress={() => emitLatestEvent((content) => runWhileAppIsClosed(() => tapNotification(content)))}
        />
      </Row>
      <ErrorNotice error={error} />
      <ListCard>
        <ToggleRow
          title="Phone allows notifications"
          isOn={permission === 'granted'}
          onChange={(isOn) =>
            runWhileAppIsClosed(() => updatePushSystem({ permission: isOn ? 'granted' : 'requestable' }))
          }
        />
        {tray.slice(0, VISIBLE_NOTIFICATION_COUNT).map((content, index) => (
          <ListRow
            key={index}
            title={content.title}
            subtitle={content.body}
            onPress={() => tapNotification(content)}
          />
        ))}
      </ListCard>
    </>
  );
}
