import type { en } from './locales/en';

type PluralCategory = Intl.LDMLPluralRule;

/** Replaces the suffix of an i18next plural key, such as `toDo_one`, with each of `Category`. */
type TranslatedKey<
  Key,
  Category extends PluralCategory,
> = Key extends `${infer Base}_${PluralCategory}` ? `${Base}_${Category}` : Key;

/** The keys of English, for a language whose CLDR plural categories are `Category`. */
export type Translation<Category extends PluralCategory, Source = typeof en> = {
  [Key in keyof Source as TranslatedKey<Key, Category>]: Source[Key] extends string
    ? string
    : Translation<Category, Source[Key]>;
};
