export const ZONED = { withTimezone: true } as const;
export const NUMBER = { mode: 'number' } as const;
export const CASCADE = { onDelete: 'cascade' } as const;
export const UNLINK = { onDelete: 'set null' } as const;
