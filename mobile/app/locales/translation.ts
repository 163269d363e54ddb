/** The key structure of a Chinese string table, which its Japanese counterpart must match. */
export type Translation<T> = {
  readonly [Key in keyof T]: T[Key] extends string ? string : Translation<T[Key]>;
};
