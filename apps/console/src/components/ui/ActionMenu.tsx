import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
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
  // Mounting a `Menu` in every row slows each sort and search keystroke, so it waits for the first click.
  const [isMenuMounted, setIsMenuMounted] = useState(false);
  const button = (
    <ActionIcon
      ref={buttonRef}
      aria-label={`Actions for ${name}`}
      aria-haspopup="menu"
      onClick={() => setIsMenuMounted(true)}
    >
      <Ellipsis size={18} />
    </ActionIcon>
  );
  if (!isMenuMounted) return button;

  return (
    <Menu
      defaultOpened
      position="bottom-end"
      width={220}
      returnFocus={false}
      onClose={() => buttonRef.current?.focus()}
    >
      <Menu.Target>{button}</Menu.Target>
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
