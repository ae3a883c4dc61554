type Reworded<Words> = {
  [Key in keyof Words]: Words[Key] extends string ? string : Reworded<Words[Key]>;
};

/** Pairs the two languages of one part of the app. The types hold them to the same keys. */
export const bilingual = <const Words>(en: Words, de: NoInfer<Reworded<Words>>) => ({ en, de });
