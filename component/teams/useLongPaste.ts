/** A phone's field takes a paste of any length at once, so there is nothing to head off. */
export function useLongPaste(_testID: string, _onText: (text: string) => void): void {}
