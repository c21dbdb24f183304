export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32 } as const;

export const cornerRadius = { chip: 8, card: 16, hero: 24 } as const;

export const MIN_TOUCH_SIZE = 48;
