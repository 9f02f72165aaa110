import { compareByName, type DispatchPlan, formatPercent, type Gate } from '@headgate/domain';
import { heights } from '@headgate/theme';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenList } from '@/components/ui/ScreenList';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePermission } from '@/contexts/SessionContext';
import { groupBy } from '@/utils/collections';
import { PauseSheet } from './PauseSheet';
import { PlanRow } from './PlanRow';

interface GateSection {
  id: string;
  name: string;
  plans: DispatchPlan[];
}

interface PlanListProps {
  plans: readonly DispatchPlan[];
  gates: readonly Gate[];
  nowMs: number;
  contextDate: string | undefined;
  header: ReactElement;
  emptyContent: ReactElement;
  footer: ReactElement;
}

/** Plans grouped by gate. It is the Dispatch screen's scroll container. */
export function PlanList({
  plans,
  gates,
  nowMs,
  contextDate,
  header,
  emptyContent,
  footer,
}: PlanListProps): ReactNode {
  const canManagePlans = usePermission('plan:manage');
  const [gateToPause, setGateToPause] = useState<Gate | null>(null);
  const items = [...groupBy(plans, ({ gateId }) => gateId)]
    .map(([id, gatePlans]): GateSection => ({ id, name: gatePlans[0]?.gateName ?? '', plans: gatePlans }))
    .sort(compareByName)
    .flatMap((section) => [section, ...section.plans]);

  function renderSection({ id, name }: GateSection): ReactElement {
    const gate = gates.find((candidate) => candidate.id === id);
    return (
      <Row justify="space-between" style={styles.section}>
        <Text role="heading" variant="overline" style={styles.sectionTitle}>
          {typeof gate?.openingPct === 'number' ? `${name} · now ${formatPercent(gate.openingPct)}` : name}
        </Text>
        {canManagePlans && gate && !gate.schedulePaused && (
          <Touchable
            aria-label={`Pause plans on ${name}`}
            style={styles.pauseButton}
            onPress={() => setGateToPause(gate)}
          >
            <Text variant="control" tone="primary">
              Pause
            </Text>
          </Touchable>
        )}
      </Row>
    );
  }

  return (
    <>
      <ScreenList
        hasFloatingButton={canManagePlans}
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={(item) => ('plans' in item ? 'section' : 'plan')}
        renderItem={({ item }) =>
          'plans' in item ? (
            renderSection(item)
          ) : (
            <PlanRow plan={item} nowMs={nowMs} contextDate={contextDate} />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={footer}
      />
      {gateToPause && <PauseSheet gate={gateToPause} onClose={() => setGateToPause(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  section: { minHeight: heights.touchTarget, paddingLeft: 6, paddingBottom: 2 },
  sectionTitle: { paddingVertical: 8 },
  pauseButton: { minHeight: heights.touchTarget, paddingHorizontal: 8, justifyContent: 'center' },
});
