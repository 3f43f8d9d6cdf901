export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { badge: 8, control: 12, card: 14, sheet: 20 } as const;

export const touchTarget = { minimum: 48, main: 52 } as const;

export const cardShadow = '0 1px 4px rgba(0, 0, 0, 0.08)';
/** The lower edge of `cardShadow` alone, for a card that is assembled from slices. */
export const cardEdgeShadow = '0 2px 2px rgba(0, 0, 0, 0.05)';
