import type { Sql } from "app/db/database"
import { deleteProductRow, listProducts, putProduct, readProductUse } from "app/db/products"
import { addStockMoves } from "app/db/stock-moves"
import { deviceLocale } from "app/i18n/format"
import { newId } from "app/platform/ids"
import { dayOf } from "app/rules/days"
import { Refusal, refuseIf } from "app/rules/problem"
import type { Product, Thousandths } from "app/rules/records"
import { checkNameFree, type ProductFields, toProduct } from "app/rules/shelf/product-form"
import type { StockChange } from "app/rules/shelf/stock"
import type { Diary } from "./diary"

export type Adjustment = "restock" | "correction"

/** A count is written even if it changes nothing, since older sessions must then ask about it. */
function move(
  sql: Sql,
  change: StockChange,
  reason: Adjustment,
  isCount = reason === "correction",
): Promise<void> {
  const at = Date.now()
  const countedOn = isCount ? dayOf(at) : null
  return addStockMoves(sql, [{ ...change, id: newId(), reason, sessionId: null, at, countedOn }])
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
export function saveProduct({ db }: Diary, id: string, fields: ProductFields): Promise<Product> {
  return db.write(async (sql) => {
    const products = await listProducts(sql)
    const stored = products.find((candidate) => candidate.id === id) ?? null
    const { decimalMark } = deviceLocale()
    const product = toProduct(id, fields, { stored, products, decimalMark })
    if (stored && stored.unit !== product.unit && (await readProductUse(sql, id)).saved) {
      throw new Refusal({ code: "unitFixed" })
    }
    await putProduct(sql, product)
    const delta = product.quantity - (stored?.quantity ?? 0)
    const isCount = product.counted && (delta !== 0 || !stored?.counted)
    if (isCount) await move(sql, { productId: id, delta }, stored ? "correction" : "restock", true)
    return product
  })
}

/** A restock adds the amount. A correction takes it as the counted total. */
export function adjustStock(
  diary: Diary,
  id: string,
  reason: Adjustment,
  amount: Thousandths,
): Promise<void> {
  return withProduct(diary, id, async (sql, product) => {
    if (reason === "restock") return move(sql, { productId: id, delta: amount }, reason)
    await putProduct(sql, { ...product, counted: true })
    await move(sql, { productId: id, delta: amount - product.quantity }, reason)
  })
}

/** A product that a record refers to is archived instead. */
export function deleteProduct(diary: Diary, id: string): Promise<void> {
  return withProduct(diary, id, async (sql, product) => {
    const { saved, drafted } = await readProductUse(sql, id)
    await (saved || drafted
      ? putProduct(sql, { ...product, archived: true })
      : deleteProductRow(sql, id))
  })
}

export function bringBackProduct(diary: Diary, id: string): Promise<void> {
  return withProduct(diary, id, (sql, product, products) => {
    refuseIf(checkNameFree(product.name, id, products))
    return putProduct(sql, { ...product, archived: false })
  })
}
