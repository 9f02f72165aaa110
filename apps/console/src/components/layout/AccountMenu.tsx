import { Box, Menu, Text, UnstyledButton, useMantineColorScheme } from '@mantine/core';
import { Check, KeyRound, LogOut, Moon, Sun, SunMoon } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ChangePasswordDialog } from '@/components/users/ChangePasswordDialog';
import { useDialogs } from '@/contexts/DialogContext';
import { useProfile } from '@/contexts/SessionContext';
import { signOut } from '@/services/accountApi';
import classes from './layout.module.css';

const appearanceOptions = [
  { value: 'auto', label: 'System', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
] as const;

export function AccountMenu(): ReactNode {
  const { displayName, email } = useProfile();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const { openDialog } = useDialogs();
  const buttonRef = useRef<HTMLButtonElement>(null);
  return (
    <Menu position="top-start" preventPositionChangeWhenVisible={false} width={220}>
      <Menu.Target>
        <UnstyledButton ref={buttonRef} aria-label={`Account: ${displayName}`} className={classes.menuButton}>
          <Avatar name={displayName} />
          <Box visibleFrom="md" miw={0}>
            <Text truncate size="sm" fw={600}>
              {displayName}
            </Text>
            <Text truncate size="xs" c="dimmed">
              {email}
            </Text>
          </Box>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>Appearance</Menu.Label>
        {appearanceOptions.map(({ value, label, icon: Icon }) => (
          <Menu.Item
            key={value}
            aria-current={value === colorScheme}
            leftSection={<Icon size={16} />}
            rightSection={value === colorScheme && <Check size={16} />}
            onClick={() => setColorScheme(value)}
          >
            {label}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item
          leftSection={<KeyRound size={16} />}
          onClick={() => openDialog(<ChangePasswordDialog />, buttonRef.current)}
        >
          Change password
        </Menu.Item>
        <Menu.Item c="var(--danger)" leftSection={<LogOut size={16} />} onClick={signOut}>
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
