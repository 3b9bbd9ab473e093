/** A phone runs one copy of the app, so the store is always its own. */
export async function holdStore(_onWait: () => void): Promise<void> {}
