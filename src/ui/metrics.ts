export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 12, card: 16, pill: 999 } as const;

/** Minimum touch target sizes in points. */
export const TOUCH_TARGET = { regular: 48, main: 56, alarm: 64 } as const;

/**
 * Values for `maxFontSizeMultiplier`. `pinned` is for text that shares a fixed height with the chart,
 * and `prominent` for headings, labels, notices and buttons. Body text that scrolls has no limit.
 */
export const MAX_TEXT_SCALE = { pinned: 1.3, prominent: 1.5 } as const;

/** Content stays this narrow on tablets. */
export const MAX_CONTENT_WIDTH = 640;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
