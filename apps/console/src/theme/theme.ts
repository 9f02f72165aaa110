import {
  type ColorScheme,
  DARK_TILE_FILTER,
  getCssVariables,
  getToneColor,
  getToneTint,
  heights,
  palettes,
  radii,
  type Tone,
} from '@headgate/theme';
import {
  ActionIcon,
  Autocomplete,
  Button,
  createTheme,
  type CSSVariablesResolver,
  Input,
  Menu,
  MultiSelect,
  Pagination,
  Portal,
  rem,
  Select,
  Switch,
} from '@mantine/core';
import classes from './controls.module.css';

/** The element that holds dialogs and menus. It lies inside the layout, so they are hidden with it. */
export const PORTAL_TARGET_ID = 'overlays';

const tones: readonly Tone[] = ['primary', 'success', 'warning', 'danger', 'neutral'];
const comboboxClasses = { dropdown: classes.dropdown, options: classes.options, option: classes.option };

export const theme = createTheme({
  fontFamily: 'Geist, system-ui, sans-serif',
  fontSizes: { xs: rem(12), sm: rem(13.5), md: rem(15), lg: rem(16) },
  lineHeights: { xs: '1.35', sm: '1.42', md: '1.35' },
  headings: {
    fontFamily: '"Bricolage Grotesque", Geist, system-ui, sans-serif',
    sizes: { h1: { fontSize: rem(31), lineHeight: '1.16' }, h2: { fontSize: rem(20), lineHeight: '1.25' } },
  },
  spacing: { xs: rem(8), sm: rem(12), md: rem(16), lg: rem(20), xl: rem(28) },
  defaultRadius: radii.input,
  cursorType: 'pointer',
  activeClassName: classes.pressable,
  respectReducedMotion: true,
  components: {
    ActionIcon: ActionIcon.extend({
      defaultProps: { size: heights.touchTarget },
      classNames: { root: classes.iconButton },
    }),
    Autocomplete: Autocomplete.extend({ classNames: comboboxClasses }),
    Button: Button.extend({
      defaultProps: { variant: 'primary', loaderProps: { color: 'currentColor' } },
      classNames: { root: classes.button },
    }),
    Input: Input.extend({ classNames: { wrapper: classes.inputBox, input: classes.input } }),
    InputWrapper: Input.Wrapper.extend({
      defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      classNames: { label: classes.label, description: classes.hint, error: classes.error },
    }),
    Menu: Menu.extend({
      defaultProps: { withInitialFocusPlaceholder: false },
      classNames: { dropdown: classes.dropdown, item: classes.option, divider: classes.divider },
    }),
    MultiSelect: MultiSelect.extend({ classNames: { ...comboboxClasses, pill: classes.pill } }),
    Pagination: Pagination.extend({ classNames: { control: classes.pageButton } }),
    Portal: Portal.extend({ defaultProps: { target: `#${PORTAL_TARGET_ID}` } }),
    Select: Select.extend({ classNames: comboboxClasses }),
    Switch: Switch.extend({
      defaultProps: { size: 'lg', labelPosition: 'left', withThumbIndicator: false },
      classNames: {
        body: classes.switchBody,
        track: classes.switchTrack,
        label: classes.switchLabel,
        description: classes.hint,
      },
    }),
  },
});

function getSchemeVariables(scheme: ColorScheme): Record<string, string> {
  const palette = palettes[scheme];
  const toneEntries = tones.flatMap((tone): [string, string][] => [
    [`--tone-${tone}`, getToneColor(palette, tone)],
    [`--tint-${tone}`, getToneTint(palette, tone)],
  ]);
  return {
    ...getCssVariables(scheme),
    ...Object.fromEntries(toneEntries),
    '--tileFilter': scheme === 'dark' ? DARK_TILE_FILTER : 'none',
    '--mantine-color-body': palette.background,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.textMuted,
    '--mantine-color-placeholder': palette.textMuted,
    '--mantine-color-error': palette.danger,
    '--mantine-color-anchor': palette.primaryText,
    '--mantine-primary-color-filled': palette.primaryText,
  };
}

function toLengthVariables(prefix: string, lengths: Record<string, number>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(lengths).map(([name, length]) => [`--${prefix}-${name}`, rem(length)]),
  );
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: { ...toLengthVariables('radius', radii), ...toLengthVariables('height', heights) },
  light: getSchemeVariables('light'),
  dark: getSchemeVariables('dark'),
});

export function getToneStyle(tone: Tone): { color: string; backgroundColor: string } {
  return { color: `var(--tone-${tone})`, backgroundColor: `var(--tint-${tone})` };
}
