export const settings = {
  switchBusiness: 'Switch business',
} as const;
