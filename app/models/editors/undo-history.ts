import { makeAutoObservable } from "mobx"

interface Change<State> {
  before: State
  after: State
}

export class UndoHistory<State> {
  private past: Change<State>[] = []
  private future: Change<State>[] = []
  /** The field being typed in. Its keystrokes undo as one change. */
  private typingIn: string | null = null

  constructor() {
    makeAutoObservable(this, {}, { deep: false })
  }

  get canUndo(): boolean {
    return this.past.length > 0
  }

  get canRedo(): boolean {
    return this.future.length > 0
  }

  add({ before, after }: Change<State>, typingIn: string | null): void {
    const continued = typingIn !== null && typingIn === this.typingIn ? this.undo() : undefined
    Object.assign(this, {
      past: [...this.past, { before: continued ?? before, after }],
      future: [],
      typingIn,
    })
  }

  endTyping(): void {
    this.typingIn = null
  }

  undo(): State | undefined {
    const last = this.past.slice(-1)
    Object.assign(this, {
      past: this.past.slice(0, -1),
      future: [...this.future, ...last],
      typingIn: null,
    })
    return last.at(0)?.before
  }

  redo(): State | undefined {
    const next = this.future.slice(-1)
    Object.assign(this, { past: [...this.past, ...next], future: this.future.slice(0, -1) })
    return next.at(0)?.after
  }
}
