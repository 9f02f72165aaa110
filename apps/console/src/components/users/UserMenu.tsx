import type { User } from '@headgate/domain';
import { KeyRound, Pencil, UserRoundCheck, UserRoundX } from 'lucide-react';
import type { ReactNode } from 'react';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { userApi } from '@/services/resourceApi';
import { ResetPasswordDialog } from './ResetPasswordDialog';
import { UserDialog } from './UserDialog';

function getActivationAction({ id, displayName, active }: User): MenuAction {
  const label = active ? 'Deactivate' : 'Reactivate';
  const textProps = active
    ? {
        message: 'The account is signed out everywhere at once and cannot sign in until it is reactivated.',
        retentionMessage:
          'Their commands, inspections and dispatch plans are kept, and their plans still run.',
        successMessage: 'User deactivated',
      }
    : {
        message: 'They can sign in again, with the same password, role and districts.',
        successMessage: 'User reactivated',
      };
  const dialog = (
    <ConfirmDialog
      {...textProps}
      title={`${label} ${displayName}?`}
      confirmLabel={label}
      onConfirm={() => userApi.update(id, { active: !active })}
    />
  );
  return { label, icon: active ? UserRoundX : UserRoundCheck, dialog, isDestructive: active };
}

export function UserMenu({ user }: { user: User }): ReactNode {
  const actions = [
    { label: 'Edit', icon: Pencil, dialog: <UserDialog user={user} /> },
    { label: 'Reset password', icon: KeyRound, dialog: <ResetPasswordDialog user={user} /> },
    getActivationAction(user),
  ];
  return <ActionMenu name={user.displayName} actions={actions} />;
}
