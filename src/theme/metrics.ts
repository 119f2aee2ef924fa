export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const SCREEN_PADDING = SPACING.lg;
export const RADIUS = { panel: 22, button: 14, cell: 8 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Keeps lines readable on tablets. */
export const MAX_CONTENT_WIDTH = 560;
export const TRANSITION_MS = 220;
