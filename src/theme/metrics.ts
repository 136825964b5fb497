export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { field: 12, tile: 14, card: 18, sheet: 24, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const MAX_FORM_WIDTH = 640;
export const MAX_CONTENT_WIDTH = 1100;
export const TABLET_MIN_WIDTH = 768;
export const LIST_PANE_WIDTH = 380;
export const FLOATING_SHADOW = '0 6px 20px rgba(0, 0, 0, 0.55)';

/** Only chart labels and the tab bar cap the system font size. */
export const MAX_CHART_FONT_SCALE = 1.2;

/** A round view with centered content. */
export const circleStyle = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.round,
} as const;
