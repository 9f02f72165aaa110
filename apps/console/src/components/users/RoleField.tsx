import { type Role, roleLabels, roles } from '@headgate/domain';
import { Radio, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, useFieldProps } from '@/components/form/useFieldProps';
import classes from './RoleField.module.css';

const roleDescriptions: Record<Role, string> = {
  lead: 'Operates gates, plans dispatch, steers cameras and assigns inspections.',
  inspector: 'Carries out inspections, steers cameras and acknowledges events.',
  viewer: 'Reads stations, statistics, fees, events and video. Changes nothing.',
  admin: 'Sets up every district and its users in this console. Cannot operate gates.',
};

export function RoleField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>): ReactNode {
  const fieldProps = useFieldProps(props);
  return (
    <Radio.Group {...fieldProps}>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
        {roles.map((role) => (
          <Radio.Card
            key={role}
            value={role}
            tabIndex={role === fieldProps.value ? 0 : -1}
            className={classes.card}
          >
            <Radio.Indicator className={classes.indicator} iconColor="var(--primaryText)" />
            <div>
              <Text fz={14.5} fw={600}>
                {roleLabels[role]}
              </Text>
              <Text fz={12.5} c="var(--textSecondary)">
                {roleDescriptions[role]}
              </Text>
            </div>
          </Radio.Card>
        ))}
      </SimpleGrid>
    </Radio.Group>
  );
}
