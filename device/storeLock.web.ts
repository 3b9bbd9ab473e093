const LOCK = "store";

/** Resolves once this tab holds the store, which it keeps until it closes. */
export function holdStore(onWait: () => void): Promise<void> {
  return new Promise((held) => {
    const hold = (): Promise<never> => new Promise(() => held());
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      onWait();
      return navigator.locks.request(LOCK, hold);
    });
  });
}
