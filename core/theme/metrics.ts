export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 20, full: 999 } as const;

export const sizes = { button: 52, touchTarget: 44, iconTile: 40, thumbnail: 52 } as const;
