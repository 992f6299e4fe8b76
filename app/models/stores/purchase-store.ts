import { makeAutoObservable, runInAction } from "mobx"
import { describeError } from "app/i18n/describe"
import type { Shop } from "app/platform/billing"
import type { Entitlement } from "app/rules/insights/purchases"
import { Refusal } from "app/rules/problem"
import { createPurchaseService, type PurchaseService } from "app/services/purchases"

type Task = "getPrice" | "buy" | "restore"

export class PurchaseStore {
  /** Undefined until the stored entitlement has been read. */
  unlocked: boolean | undefined = undefined
  price: string | null = null
  busyWith: Task | null = null
  failure: unknown = null
  readonly service: PurchaseService
  readonly isStandIn: boolean

  constructor(shop: Shop | null) {
    this.isStandIn = shop?.charges === false
    this.service = createPurchaseService(shop, (entitlement) => this.take(entitlement))
    makeAutoObservable(this, { service: false })
    this.service.getEntitlement().then(
      (entitlement) => this.take(entitlement),
      () => this.take({ insightsUnlocked: false }),
    )
  }

  get offline(): boolean {
    return this.failure instanceof Refusal && this.failure.problem.code === "offline"
  }

  get message(): string | null {
    return this.failure ? describeError(this.failure) : null
  }

  /** Asking for the price never holds up, or overwrites the result of, a purchase or a restore. */
  async run(task: Task): Promise<void> {
    if (this.busyWith && (this.busyWith !== "getPrice" || task === "getPrice")) return
    this.busyWith = task
    this.failure = null
    const [outcome] = await Promise.allSettled([this.service[task]()])
    runInAction(() => {
      if (task === "getPrice" && outcome.status === "fulfilled") this.price = outcome.value
      if (this.busyWith !== task) return
      this.failure = outcome.status === "rejected" ? outcome.reason : null
      this.busyWith = null
    })
  }

  private take({ insightsUnlocked }: Pick<Entitlement, "insightsUnlocked">): void {
    this.unlocked = insightsUnlocked
  }
}
