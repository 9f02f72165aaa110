import {
  findConflictingPlans,
  getDayStartMs,
  noteSchema,
  toEpochMs,
  toIsoString,
  toLocalDate,
  validatePlanInterval,
} from '@headgate/domain';
import { type ReactNode, useState } from 'react';
import { GateField } from '@/components/dispatch/GateField';
import { OverlapPreview } from '@/components/dispatch/OverlapPreview';
import { createPlanDraft, type PlanDraft } from '@/components/dispatch/planDraft';
import { PlanSaveError } from '@/components/dispatch/PlanSaveError';
import { describePlanMovements } from '@/components/dispatch/planText';
import { PlanTimeFields } from '@/components/dispatch/PlanTimeFields';
import { OpeningInput, parseOpening } from '@/components/gates/OpeningInput';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import { useDistrict } from '@/contexts/SessionContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGate } from '@/hooks/useGates';
import { useLiveStatuses, usePlans } from '@/hooks/usePlans';
import { useSavePlan } from '@/hooks/useSavePlan';
import type { StackRouteProps } from '@/navigation/types';
import { REQUEST_TIMEOUT_MS } from '@/services/apiClient';
import { getServerTimeMs } from '@/services/serverClock';

const titles = { create: 'New plan', copy: 'Copy of plan', edit: 'Edit plan' };
const endActionOptions = [
  { value: 'none', label: 'Leave the gate as it is' },
  { value: 'close', label: 'Close the gate' },
] as const;

export function PlanFormScreen({ route: { params }, navigation }: StackRouteProps<'PlanForm'>): ReactNode {
  const { name: districtName, timeZone } = useDistrict();
  const [initialDraft] = useState(() => createPlanDraft(params, getServerTimeMs(), timeZone));
  const [from] = useState(() =>
    toIsoString(getDayStartMs(toLocalDate(getServerTimeMs(), timeZone), timeZone)),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isConfirming, setIsConfirming] = useState(false);
  const { planId, basePlan, mutation } = useSavePlan(params.mode === 'edit' ? params.plan : undefined);
  const { discardSheet, allowLeaving } = useDiscardGuard(draft !== initialDraft);

  const gate = useGate(draft.gateId ?? undefined).data ?? undefined;
  const plansQuery = usePlans(gate ? { gateId: gate.id, from } : null);
  const { plans: gatePlans, nowMs } = useLiveStatuses(plansQuery.data);
  const otherPlans = gatePlans.filter(({ id }) => id !== planId);
  const candidate = { gateId: draft.gateId ?? '', startMs: draft.startMs ?? nowMs, endMs: draft.endMs };
  const targetPct = parseOpening(draft.targetText);
  const note = noteSchema.safeParse(draft.note);
  const intervalError = validatePlanInterval(candidate, nowMs);
  const conflicts = intervalError ? [] : findConflictingPlans(candidate, otherPlans);
  const followingPlan = otherPlans.find(
    ({ startAt, status }) => status === 'planned' && toEpochMs(startAt) === draft.endMs,
  );
  const blocker = [
    !gate && 'Choose a gate first',
    targetPct === undefined && 'Enter a target opening from 0 to 100',
    intervalError?.message,
    conflicts.length > 0 && 'Choose a time when this gate has no other plan',
    note.error && 'Correct the note',
  ].find(Boolean);

  function changeDraft(values: Partial<PlanDraft>): void {
    if (mutation.isError) mutation.reset();
    setDraft((previous) => ({ ...previous, ...values }));
  }

  function savePlan(): void {
    setIsConfirming(false);
    if (targetPct === undefined) return;
    const { endAction, startMs, endMs } = draft;
    const values = {
      gateId: candidate.gateId,
      targetPct,
      endAction,
      startAt: toIsoString(startMs ?? getServerTimeMs()),
      endAt: toIsoString(endMs),
      note: note.data || null,
    };
    mutation.mutate(values, {
      onSuccess() {
        showToast('Plan saved');
        allowLeaving();
        if (params.mode === 'copy') navigation.popTo('PlanDetail', { planId });
        else navigation.goBack();
      },
    });
  }

  function handleSavePress(): void {
    // A start that may pass while the request is under way counts as immediate.
    if (candidate.startMs <= getServerTimeMs() + REQUEST_TIMEOUT_MS) setIsConfirming(true);
    else savePlan();
  }

  const footer = (
    <>
      {mutation.error && <PlanSaveError error={mutation.error} storedPlan={basePlan} nowMs={nowMs} />}
      <Text
        variant={blocker ? 'caption' : 'notice'}
        color={blocker ? 'textMuted' : 'textSecondary'}
        isCentered
      >
        {blocker ||
          describePlanMovements(
            { ...candidate, targetPct: targetPct ?? 0, endAction: draft.endAction },
            followingPlan,
            nowMs,
            timeZone,
          )}
      </Text>
      <Button
        label="Save plan"
        disabled={Boolean(blocker)}
        isLoading={mutation.isPending}
        onPress={handleSavePress}
      />
    </>
  );

  return (
    <FormScreen title={titles[params.mode]} subtitle={`Times are ${districtName} time`} footer={footer}>
      <Card>
        <GateField gate={gate} onChange={(gateId) => changeDraft({ gateId })} />
        <Field label="Target opening">
          <OpeningInput
            label="Target opening"
            text={draft.targetText}
            onChange={(targetText) => changeDraft({ targetText })}
          />
        </Field>
      </Card>
      <Card>
        <PlanTimeFields
          draft={draft}
          error={intervalError}
          hasConflict={conflicts.length > 0}
          nowMs={nowMs}
          onChange={changeDraft}
        />
        {gate && (
          <QueryView query={plansQuery} skeletonHeights={[72]} sectionName="Other plans">
            {() => (
              <OverlapPreview
                gateName={gate.name}
                candidate={candidate}
                plans={otherPlans}
                conflicts={conflicts}
                nowMs={nowMs}
                onMove={changeDraft}
              />
            )}
          </QueryView>
        )}
      </Card>
      <Card>
        <Field label="When the plan ends">
          <ChipGroup
            label="When the plan ends"
            options={endActionOptions}
            value={draft.endAction}
            onChange={(endAction) => changeDraft({ endAction })}
          />
        </Field>
        <TextField
          label="Note (optional)"
          multiline
          value={draft.note}
          error={note.error?.issues[0]?.message}
          onChangeText={(text) => changeDraft({ note: text })}
        />
      </Card>
      {isConfirming && (
        <ConfirmSheet
          title="Start this plan now?"
          message={`${gate?.name} moves to ${targetPct}% now. Once it has started, the plan cannot be changed or cancelled.`}
          confirmLabel="Start now"
          isDisabled={Boolean(blocker)}
          onConfirm={savePlan}
          onClose={() => setIsConfirming(false)}
        >
          {gate?.schedulePaused && (
            <Notice
              tone="warning"
              message="Plans on this gate are paused, so this start would be skipped. Resume them first."
            />
          )}
        </ConfirmSheet>
      )}
      {discardSheet}
    </FormScreen>
  );
}
