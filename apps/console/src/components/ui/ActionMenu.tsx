import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useDialogs } from '@/contexts/DialogContext';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  dialog: ReactElement;
  isDestructive?: boolean;
}

export function ActionMenu({ name, actions }: { name: string; actions: MenuAction[] }): ReactNode {
  const { openDialog } = useDialogs();
  const buttonRef = useRef<HTMLButtonElement>(null);
  return (
    <Menu position="bottom-end" width={220}>
      <Menu.Target>
        <ActionIcon ref={buttonRef} aria-label={`Actions for ${name}`}>
          <Ellipsis size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {actions.map(({ label, icon: Icon, dialog, isDestructive }) => (
          <Menu.Item
            key={label}
            c={isDestructive ? 'var(--danger)' : undefined}
            leftSection={<Icon size={16} />}
            onClick={() => openDialog(dialog, buttonRef.current)}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
