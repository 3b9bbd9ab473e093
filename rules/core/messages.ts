/** `i18n/keys.ts` adds `key` to this, so that rules can name messages and import none. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it is there to be merged with
export interface Messages {}

export type MessageKey = Messages["key"];
