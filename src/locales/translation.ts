/** The Chinese text for the keys of `English`. Chinese has no singular, so `_one` keys are omitted. */
export type Translation<English> = {
  [Key in keyof English as Exclude<Key, `${string}_one`>]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
