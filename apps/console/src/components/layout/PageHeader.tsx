import { ActionIcon, Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ChevronLeft } from 'lucide-react';
import type { PropsWithChildren, ReactNode } from 'react';
import { Link } from 'react-router';

interface PageHeaderProps {
  overline: string;
  title: string;
  /** Adds a link to the parent path. */
  backLabel?: string;
}

export function PageHeader({
  overline,
  title,
  backLabel,
  children,
}: PropsWithChildren<PageHeaderProps>): ReactNode {
  useDocumentTitle(`${title} · Headgate`);
  return (
    <Group justify="space-between" gap="sm" mb={{ base: 2, md: 8 }}>
      <Group gap="sm" wrap="nowrap">
        {backLabel && (
          <ActionIcon component={Link} to=".." relative="path" variant="outline" aria-label={backLabel}>
            <ChevronLeft size={20} />
          </ActionIcon>
        )}
        <div>
          <Text size="sm" c="dimmed">
            {overline}
          </Text>
          <Title fz={{ base: 23, sm: 31 }}>{title}</Title>
        </div>
      </Group>
      {children && <Group gap="xs">{children}</Group>}
    </Group>
  );
}
