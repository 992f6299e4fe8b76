const openPrompts = new Set<object>()

/** Marks a picker, share sheet or system dialog of ours, which Android reports as leaving. */
export async function duringOwnPrompt<T>(prompt: () => Promise<T>): Promise<T> {
  const token = {}
  openPrompts.add(token)
  try {
    return await prompt()
  } finally {
    openPrompts.delete(token)
  }
}

export function ownPromptIsOpen(): boolean {
  return openPrompts.size > 0
}

/** A prompt never answers once Android has rebuilt the app's screen behind it. */
export function forgetOwnPrompts(): void {
  openPrompts.clear()
}
