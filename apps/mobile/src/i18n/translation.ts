import type { messages } from './messages/en';

type English = typeof messages;

/** Plural forms that English lacks. A test checks that each language has the ones that it needs. */
type ExtraPlurals<Messages> = {
  [Key in keyof Messages as Key extends `${infer Base}_other` ? `${Base}_${'few' | 'many'}` : never]?: string;
};

type Translated<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translated<Messages[Key]>;
} & ExtraPlurals<Messages>;

/** One group of messages in another language: `export const history: Translation<'history'> = { ... }`. */
export type Translation<Group extends keyof English> = Translated<English[Group]>;

export type Catalog = Translated<English>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}
