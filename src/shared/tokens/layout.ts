export const RADII = { card: 28, control: 24, nested: 20, full: 999 };

export const SPACING = { gutter: 12, gap: 12, card: 16 };

export const SIZES = { control: 48, touchTarget: 44, icon: 24 };

export const DURATIONS_MS = { press: 180, transition: 260 };

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
