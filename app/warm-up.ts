/** Only a browser waits long enough for SQLite to do anything meanwhile. */
export async function warmUp(): Promise<void> {}
