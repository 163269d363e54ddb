export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 4, md: 10, lg: 14 } as const;

export const MIN_TARGET_SIZE = 44;

/** Width of the content column on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

/** Font scale limit for text in the title bar, action strip and tab bar, which do not scroll. */
export const BAR_MAX_FONT_SCALE = 1.3;

export const PRESSED_OPACITY = 0.55;

export const DISABLED_OPACITY = 0.38;
