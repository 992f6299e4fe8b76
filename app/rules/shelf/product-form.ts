import { amountText, type DecimalMark, parseOptionalAmount } from "app/rules/amounts"
import { checkDay } from "app/rules/days"
import { LIMITS } from "app/rules/limits"
import { type Checked, type FieldProblems, type Problem, refuseIf } from "app/rules/problem"
import type { Day, Product, Thousandths, Unit } from "app/rules/records"
import { checkLength, checkName, findNamesake, tidy } from "app/rules/text"

export interface ProductFields {
  name: string
  brand: string
  unit: Unit
  quantity: string
  lowThreshold: string
  pricePaid: string
  /** Null while it follows a new product's quantity. */
  purchasedQuantity: string | null
  currency: string
  purchasedAt: Day | null
}

export interface ProductContext {
  /** Null for a new product. */
  stored: Product | null
  products: Product[]
  decimalMark: DecimalMark
}

export function blankProduct(currency: string): ProductFields {
  return {
    name: "",
    brand: "",
    unit: "ml",
    quantity: "",
    lowThreshold: "",
    pricePaid: "",
    purchasedQuantity: null,
    currency,
    purchasedAt: null,
  }
}

/** Without a price there is no field to show it in, so it follows nothing. */
export function shownPurchasedQuantity({
  purchasedQuantity,
  pricePaid,
  quantity,
}: ProductFields): string {
  return purchasedQuantity ?? (pricePaid.trim() && quantity)
}

export function toProductFields(product: Product, mark: DecimalMark): ProductFields {
  const text = (value: Thousandths | null) => (value === null ? "" : amountText(value, mark))
  return {
    name: product.name,
    brand: product.brand ?? "",
    unit: product.unit,
    quantity: product.counted ? text(product.quantity) : "",
    lowThreshold: text(product.lowThreshold),
    pricePaid: text(product.pricePaid),
    purchasedQuantity: text(product.purchasedQuantity),
    currency: product.currency,
    purchasedAt: product.purchasedAt,
  }
}

export function checkNameFree(
  name: string,
  ownId: string | undefined,
  products: Product[],
): Problem | undefined {
  const rival = findNamesake(name, ownId, products)
  return rival && { code: "nameTaken", values: { name: rival.name } }
}

type AmountField = "quantity" | "lowThreshold" | "pricePaid" | "purchasedQuantity"

function readAmounts(
  fields: ProductFields,
  { stored, decimalMark }: ProductContext,
): Record<AmountField, Checked<Thousandths | null>> {
  const read = (text: string) => parseOptionalAmount(text, decimalMark, { allowZero: true })
  const untouched = stored?.counted && fields.quantity === amountText(stored.quantity, decimalMark)
  const quantity = untouched ? { value: stored.quantity } : read(fields.quantity)

  return {
    quantity,
    lowThreshold: read(fields.lowThreshold),
    pricePaid: read(fields.pricePaid.replace(/^\s*\p{Sc}|\p{Sc}\s*$/u, "")),
    purchasedQuantity: read(shownPurchasedQuantity(fields)),
  }
}

export function productProblems(
  fields: ProductFields,
  context: ProductContext,
): FieldProblems<ProductFields> {
  const { stored, products } = context
  const { quantity, lowThreshold, pricePaid, purchasedQuantity } = readAmounts(fields, context)
  const priceLacksQuantity = typeof pricePaid.value === "number" && !purchasedQuantity.value
  return {
    name:
      checkName(fields.name) ??
      (stored?.archived ? undefined : checkNameFree(fields.name, stored?.id, products)),
    brand: checkLength(tidy(fields.brand), LIMITS.name),
    quantity: stored?.counted && quantity.value === null ? { code: "required" } : quantity.problem,
    lowThreshold: lowThreshold.problem,
    pricePaid: pricePaid.problem,
    purchasedQuantity:
      purchasedQuantity.problem ??
      (priceLacksQuantity ? { code: "purchasedQuantityNeeded" } : undefined),
    currency: /^[a-z]{3}$/i.test(fields.currency.trim()) ? undefined : { code: "currencyInvalid" },
    purchasedAt: fields.purchasedAt === null ? undefined : checkDay(fields.purchasedAt),
  }
}

/** The product that a form describes. Its quantity is the one that the user wants. */
export function toProduct(id: string, fields: ProductFields, context: ProductContext): Product {
  Object.values(productProblems(fields, context)).forEach(refuseIf)
  const { quantity, lowThreshold, pricePaid, purchasedQuantity } = readAmounts(fields, context)
  return {
    id,
    name: tidy(fields.name),
    brand: tidy(fields.brand) || null,
    unit: fields.unit,
    quantity: quantity.value ?? context.stored?.quantity ?? 0,
    counted: quantity.value !== null,
    lowThreshold: lowThreshold.value ?? null,
    pricePaid: pricePaid.value ?? null,
    purchasedQuantity: purchasedQuantity.value || null,
    currency: fields.currency.trim().toUpperCase(),
    purchasedAt: fields.purchasedAt,
    archived: context.stored?.archived ?? false,
  }
}
