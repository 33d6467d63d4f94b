export const modes = {
  title: 'Sensitivity',
  strict: {
    name: 'Strict',
    description: 'Oats count as gluten unless labelled gluten-free. “May contain” is a warning. For coeliac disease.',
  },
  standard: {
    name: 'Standard',
    description: 'Oats and “may contain” are a caution. Wheat, barley and rye always count as gluten.',
  },
} as const;
