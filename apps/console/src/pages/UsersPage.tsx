import { roleLabels, roles, type User } from '@headgate/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { PageHeader } from '@/components/layout/PageHeader';
import { DataTable, TABLE_SKELETON_HEIGHTS } from '@/components/table/DataTable';
import { RowTitle } from '@/components/table/RowTitle';
import type { Column, RowFilter } from '@/components/table/tableModel';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { DialogButton } from '@/components/ui/DialogButton';
import { QueryView } from '@/components/ui/QueryView';
import { UserDialog } from '@/components/users/UserDialog';
import { UserMenu } from '@/components/users/UserMenu';
import { useProfile } from '@/contexts/SessionContext';
import { useUsers } from '@/hooks/useResources';

const filters: RowFilter<User>[] = [
  ...roles.map((role) => ({
    label: `${roleLabels[role]}s`,
    includesRow: (user: User) => user.active && user.role === role,
  })),
  { label: 'Deactivated', includesRow: ({ active }) => !active },
];

export function UsersPage(): ReactNode {
  const profile = useProfile();
  const districtNames = new Map(profile.districts.map(({ id, name }) => [id, name]));

  function describeDistricts({ role, districtIds }: User): string {
    if (role === 'admin') return 'All districts';
    return (
      districtIds
        .flatMap((id) => districtNames.get(id) ?? [])
        .sort()
        .join(', ') || 'None'
    );
  }

  const columns: [Column<User>, ...Column<User>[]] = [
    {
      title: 'User',
      getSortKey: ({ displayName }) => displayName,
      renderCell: (user) => (
        <RowTitle
          leading={<Avatar name={user.displayName} isMuted={!user.active} />}
          title={user.displayName}
          subtitle={user.id === profile.id ? `${user.email} · you` : user.email}
          target={<UserDialog user={user} />}
        />
      ),
    },
    {
      title: 'Role',
      width: '16%',
      getSortKey: ({ role }) => roleLabels[role],
      renderCell: ({ role }) => roleLabels[role],
    },
    {
      title: 'Districts',
      width: '24%',
      getSortKey: describeDistricts,
      renderCell: (user) => (
        <Text inherit lineClamp={2}>
          {describeDistricts(user)}
        </Text>
      ),
    },
    {
      title: 'Status',
      width: '14%',
      getSortKey: ({ active }) => Number(!active),
      renderCell: ({ active }) =>
        active ? <Badge label="Active" tone="success" /> : <Badge label="Deactivated" tone="neutral" />,
    },
  ];

  return (
    <>
      <PageHeader overline="All districts" title="Users">
        <DialogButton label="Add user" dialog={<UserDialog />} />
      </PageHeader>
      <QueryView query={useUsers()} skeletonHeights={TABLE_SKELETON_HEIGHTS}>
        {(users) => (
          <DataTable
            noun="user"
            rows={users}
            columns={columns}
            filters={filters}
            getSearchText={(user) => `${user.displayName} ${user.email} ${describeDistricts(user)}`}
            renderActions={(user) => <UserMenu user={user} />}
          />
        )}
      </QueryView>
    </>
  );
}
