type Singular = `${string}_one`;

/** The keys of an English area. Singular forms are optional, since Korean, Japanese and Chinese have none. */
export type Translation<English> = {
    [Key in keyof English as Key extends Singular ? never : Key]: English[Key] extends string ? string : Translation<English[Key]>;
} & { [Key in keyof English as Key extends Singular ? Key : never]?: string };
