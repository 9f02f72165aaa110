import type { EventType, NotificationSettings } from '@headgate/domain';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchNotificationSettings, updateNotificationSettings } from '@/services/notificationApi';

const queryKey = ['notificationSettings'];

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useQuery({ queryKey, queryFn: fetchNotificationSettings });
}

export function useSaveToggle(type: EventType): UseMutationResult<NotificationSettings, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    // Saves run one at a time, so that the last tap wins.
    scope: { id: 'notificationSettings' },
    mutationFn: (isOn) => updateNotificationSettings({ [type]: isOn }),
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, settings);
    },
  });
}
