export const SHADOWS = {
  card: '0 2px 10px rgba(17, 24, 39, 0.04)',
  floating: '0 6px 18px rgba(17, 24, 39, 0.09)',
};

export const OPACITY = { pressed: 0.65, disabled: 0.4 };

export const DURATIONS_MS = { short: 160, medium: 240 };
