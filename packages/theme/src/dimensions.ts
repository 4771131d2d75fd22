export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** `lg` is the radius of a card. */
export const radius = { sm: 6, md: 10, lg: 14, xl: 20, full: 999 } as const;

export const fontSize = { xs: 11, sm: 13, md: 15, lg: 17, xl: 20, xxl: 28 } as const;

export const MIN_TOUCH_TARGET = 44;
export const ANIMATION_DURATION_MS = 180;
