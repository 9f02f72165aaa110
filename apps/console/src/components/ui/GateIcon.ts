import { GATE_ICON_PATHS } from '@headgate/theme';
import { createLucideIcon } from 'lucide-react';

export const GateIcon = createLucideIcon('gate', [['path', { d: GATE_ICON_PATHS.join(''), key: 'gate' }]]);
