export const LIMITS = {
  title: 300,
  name: 120,
  notes: 4000,
  shelfCode: 8,
  shelfCapacity: 9999,
  copies: 50,
  level: 10,
  loanDays: 60,
  extensions: 3,
  openLoans: 5,
} as const;

export const LEVELS: readonly number[] = Array.from({ length: LIMITS.level }, (_, i) => i + 1);
