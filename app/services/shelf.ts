import type { Sql } from "app/db/database"
import {
  addStockMoves,
  deleteProductRow,
  isProductUsed,
  listProducts,
  putProduct,
} from "app/db/products"
import { deviceLocale } from "app/i18n/format"
import { newId } from "app/platform/ids"
import { Refusal, refuseIf } from "app/rules/problem"
import { checkNameFree, type ProductFields, toProduct } from "app/rules/product-form"
import type { Product, Thousandths } from "app/rules/records"
import type { Diary } from "./diary"

export type Adjustment = "restock" | "correction"

async function move(sql: Sql, productId: string, delta: Thousandths, reason: Adjustment) {
  if (!delta) return
  await addStockMoves(sql, [
    { id: newId(), productId, delta, reason, sessionId: null, at: Date.now() },
  ])
}

function withProduct<T>(
  { db }: Diary,
  id: string,
  work: (sql: Sql, product: Product, products: Product[]) => Promise<T>,
): Promise<T> {
  return db.write(async (sql) => {
    const products = await listProducts(sql)
    const product = products.find((candidate) => candidate.id === id)
    if (!product) throw new Refusal({ code: "recordGone" })
    return work(sql, product, products)
  })
}

/** The opening quantity is a restock. A changed quantity is a correction. */
export function saveProduct({ db }: Diary, id: string, fields: ProductFields): Promise<void> {
  return db.write(async (sql) => {
    const products = await listProducts(sql)
    const stored = products.find((candidate) => candidate.id === id) ?? null
    const { decimalMark } = deviceLocale()
    const product = toProduct(id, fields, { stored, products, decimalMark })
    if (stored && stored.unit !== product.unit && (await isProductUsed(sql, id))) {
      throw new Refusal({ code: "unitFixed" })
    }
    await putProduct(sql, product)
    const delta = product.quantity - (stored?.quantity ?? 0)
    await move(sql, id, delta, stored ? "correction" : "restock")
  })
}

/** A restock adds the amount. A correction takes it as the counted total. */
export function adjustStock(
  diary: Diary,
  id: string,
  reason: Adjustment,
  amount: Thousandths,
): Promise<void> {
  return withProduct(diary, id, (sql, { quantity }) =>
    move(sql, id, reason === "restock" ? amount : amount - quantity, reason),
  )
}

/** A product that a record refers to is archived instead. */
export function deleteProduct(diary: Diary, id: string): Promise<void> {
  return withProduct(diary, id, async (sql, product) =>
    (await isProductUsed(sql, id))
      ? putProduct(sql, { ...product, archived: true })
      : deleteProductRow(sql, id),
  )
}

export function bringBackProduct(diary: Diary, id: string): Promise<void> {
  return withProduct(diary, id, (sql, product, products) => {
    refuseIf(checkNameFree(product.name, id, products))
    return putProduct(sql, { ...product, archived: false })
  })
}
