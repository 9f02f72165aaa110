import { formatDistance, formatTime, noteSchema, toIsoString } from '@headgate/domain';
import { radii } from '@headgate/theme';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoSource } from '@/adapters/inspection';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactTiles } from '@/components/ui/FactTiles';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useDistrict, useProfile } from '@/contexts/SessionContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { requestFlush, useFieldWork } from '@/hooks/useFieldWork';
import type { StackRouteProps } from '@/navigation/types';
import { pickDraftPhoto } from '@/services/checkInDraft';
import { generateId } from '@/utils/ids';

const photoButtons = [
  { source: 'camera', label: 'Take photo', icon: Camera },
  { source: 'library', label: 'Choose photo', icon: Images },
] as const;

export function CheckInScreen({ route: { params }, navigation }: StackRouteProps<'CheckIn'>): ReactNode {
  const { districtId, workOrderId, stationId, pointName, distanceM } = params;
  const { atMs, ...position } = params.fix;
  const { photoPicker } = useAdapters();
  const { timeZone } = useDistrict();
  const userId = useProfile().id;
  const { queue } = useFieldWork();
  const [note, setNote] = useState(params.note);
  const [photoUri, setPhotoUri] = useState(params.photoUri);
  const { discardSheet, allowLeaving } = useDiscardGuard(note.trim() !== '' || photoUri !== null);
  const parsedNote = noteSchema.safeParse(note);

  const photoMutation = useMutation({
    mutationFn: (source: PhotoSource) => pickDraftPhoto(photoPicker, userId, { ...params, note }, source),
    onSuccess: (uri) => setPhotoUri(uri),
  });
  const saveMutation = useMutation({
    mutationFn() {
      const checkIn = {
        id: generateId(),
        workOrderId,
        stationId,
        at: toIsoString(atMs),
        ...position,
        note: parsedNote.data || null,
      };
      return queue.addCheckIn({ districtId, pointName, checkIn }, photoUri);
    },
    onSuccess: () => requestFlush(queue),
  });

  function saveCheckIn(): void {
    saveMutation.mutate(undefined, {
      onSuccess() {
        showToast(`Checked in at ${pointName}`);
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  const footer = (
    <>
      {saveMutation.isError && (
        <Notice
          tone="danger"
          message="The check-in could not be saved on this phone. Free some storage, or remove the photo, and try again."
        />
      )}
      <Button
        label="Save check-in"
        disabled={!parsedNote.success || photoMutation.isPending || saveMutation.isSuccess}
        isLoading={saveMutation.isPending}
        onPress={saveCheckIn}
      />
    </>
  );

  return (
    <FormScreen title={pointName} subtitle="Check in" footer={footer}>
      <FactTiles
        facts={{
          Time: formatTime(atMs, timeZone),
          Distance: formatDistance(distanceM),
          GPS: `±${formatDistance(position.accuracyM)}`,
        }}
      />
      <Card>
        <Field label="Photo (optional)" error={photoMutation.error?.message}>
          {photoUri ? (
            <View>
              <Image source={photoUri} accessibilityLabel="Check-in photo" style={styles.photo} />
              <IconButton
                icon={Trash}
                label="Remove photo"
                style={styles.removeButton}
                onPress={() => setPhotoUri(null)}
              />
            </View>
          ) : (
            <Row>
              {photoButtons.map(({ source, ...buttonProps }) => (
                <Button
                  key={source}
                  {...buttonProps}
                  variant="secondary"
                  isCompact
                  flex={1}
                  disabled={photoMutation.isPending}
                  isLoading={photoMutation.isPending && photoMutation.variables === source}
                  onPress={() => photoMutation.mutate(source)}
                />
              ))}
            </Row>
          )}
        </Field>
        <TextField
          label="Note (optional)"
          placeholder="What did you find?"
          multiline
          value={note}
          error={parsedNote.error?.issues[0]?.message}
          onChangeText={setNote}
        />
      </Card>
      {discardSheet}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: radii.input },
  removeButton: { position: 'absolute', top: 8, right: 8 },
});
