let openPrompts = 0

/** Marks a picker, share sheet or system dialog of ours, which Android reports as leaving. */
export async function duringOwnPrompt<T>(prompt: () => Promise<T>): Promise<T> {
  openPrompts += 1
  try {
    return await prompt()
  } finally {
    openPrompts -= 1
  }
}

export function ownPromptIsOpen(): boolean {
  return openPrompts > 0
}
