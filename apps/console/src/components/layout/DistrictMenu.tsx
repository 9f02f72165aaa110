import type { District } from '@headgate/domain';
import { Menu, Text, UnstyledButton } from '@mantine/core';
import { Check, ChevronDown } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useMatch } from 'react-router';
import { useProfile } from '@/contexts/SessionContext';
import classes from './layout.module.css';

export function DistrictMenu({ district }: { district: District }): ReactNode {
  const { districts } = useProfile();
  const section = useMatch('/districts/:districtId/:section/*')?.params.section;
  return (
    <Menu position="bottom-start" width={260}>
      <Menu.Target>
        <UnstyledButton aria-label={`District: ${district.name}`} className={classes.districtButton}>
          <Text span truncate flex={1} fz={14.5} fw={600}>
            {district.name}
          </Text>
          <ChevronDown size={16} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown mah="60dvh" style={{ overflowY: 'auto' }}>
        {districts.map(({ id, name }) => (
          <Menu.Item
            key={id}
            component={Link}
            to={`/districts/${id}${section ? `/${section}` : ''}`}
            rightSection={id === district.id && <Check size={16} />}
          >
            {name}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
