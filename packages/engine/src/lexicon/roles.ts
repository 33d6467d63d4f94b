/** What a word does on a label. A word can have several roles, so they are bits. */
export const Role = {
  /** Names a concept. */
  Term: 1 << 0,
  /** Harmless, and cancels the term or cue inside it: "buckwheat", "free range". */
  Lookalike: 1 << 1,
  /** A gluten-free crop that bread, pasta or malt can be made of. */
  Staple: 1 << 2,
  /** Anything else that a flour or starch can be made of. */
  Source: 1 << 3,
  /** Dextrose, maltodextrin and spirits: no finding alone, and exempt when made from a grain. */
  Refined: 1 << 4,
  Allergen: 1 << 5,
  Food: 1 << 6,
  Dish: 1 << 7,
  Joiner: 1 << 8,
  Linker: 1 << 9,
  Qualifier: 1 << 10,
  Prose: 1 << 11,
  /** At home in a list, but no food: "with", "less than". */
  Filler: 1 << 30,

  Heading: 1 << 12,
  Contains: 1 << 13,
  MayContainBefore: 1 << 14,
  MayContainAfter: 1 << 15,
  FreeFromBefore: 1 << 16,
  FreeFromAfter: 1 << 17,
  Negation: 1 << 18,
  Serving: 1 << 19,
  Nutrition: 1 << 20,
  Menu: 1 << 21,
  ProcessedWheat: 1 << 22,

  Comma: 1 << 23,
  Stop: 1 << 24,
  Colon: 1 << 25,
  Open: 1 << 26,
  Close: 1 << 27,
  Number: 1 << 28,
  Unknown: 1 << 29,
} as const;

export const MAY_CONTAIN = Role.MayContainBefore | Role.MayContainAfter;
export const FREE_FROM = Role.FreeFromBefore | Role.FreeFromAfter;
export const CUE =
  Role.Heading |
  Role.Contains |
  MAY_CONTAIN |
  FREE_FROM |
  Role.Negation |
  Role.Serving |
  Role.Nutrition |
  Role.Menu |
  Role.ProcessedWheat;
export const PLAIN_SOURCE = Role.Staple | Role.Source;
export const EDIBLE = Role.Term | Role.Lookalike | PLAIN_SOURCE | Role.Refined | Role.Allergen | Role.Food | Role.Dish;
export const PUNCTUATION = Role.Comma | Role.Stop | Role.Colon | Role.Open | Role.Close;
