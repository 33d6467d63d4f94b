/** No translation may call a food safe or gluten-free: the app only reports what it found. */
export const verdicts = {
  contains: 'Contains gluten',
  caution: 'Caution',
  noGluten: 'No gluten ingredient found',
  unknown: 'Unknown',
  containsOats: 'Contains oats',
  cautionOats: 'Caution: oats',
} as const;
