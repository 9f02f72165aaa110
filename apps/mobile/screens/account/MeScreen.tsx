import { capitalizeText } from '@headgate/domain';
import Building from 'lucide-react-native/icons/building-2';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactNode, useState } from 'react';
import { DistrictSheet } from '@/components/account/DistrictSheet';
import { ProfileCard } from '@/components/account/ProfileCard';
import { NotificationSettings } from '@/components/events/NotificationSettings';
import { UploadQueueStatus } from '@/components/inspection/UploadQueueStatus';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { useDistrict, useSession } from '@/contexts/SessionContext';
import { appearances, useTheme } from '@/contexts/ThemeContext';
import { useNotificationSettings } from '@/hooks/useNotificationSettings';
import { useAppNavigation } from '@/navigation/types';
import manifest from '@/package.json';

const appearanceOptions = appearances.map((value) => ({ value, label: capitalizeText(value) }));

export function MeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { signOut } = useSession();
  const district = useDistrict();
  const { appearance, setAppearance } = useTheme();
  const [openSheet, setOpenSheet] = useState<'district' | 'appearance' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <TabScreen title="Me">
      <ScrollBody>
        <OfflineBar query={useNotificationSettings()} />
        <ProfileCard />
        <UploadQueueStatus />
        <ListCard>
          <ListRow
            icon={Building}
            title="District"
            value={district.name}
            onPress={() => setOpenSheet('district')}
          />
          <ListRow
            icon={SunMoon}
            title="Appearance"
            value={capitalizeText(appearance)}
            onPress={() => setOpenSheet('appearance')}
          />
          <ListRow
            icon={KeyRound}
            title="Change password"
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </ListCard>
        <NotificationSettings />
        <ConfirmButton
          label="Sign out"
          icon={LogOut}
          title="Sign out?"
          message="This phone gets no more alarms, and signing in again needs a connection."
          onConfirm={() => Promise.resolve(signOut())}
        />
        <Text variant="caption" isCentered>
          Headgate {manifest.version} · times in {district.timeZone}
        </Text>
      </ScrollBody>
      {openSheet === 'district' && <DistrictSheet onClose={closeSheet} />}
      {openSheet === 'appearance' && (
        <OptionSheet
          title="Appearance"
          options={appearanceOptions}
          selectedValues={[appearance]}
          onSelect={setAppearance}
          onClose={closeSheet}
        />
      )}
    </TabScreen>
  );
}
