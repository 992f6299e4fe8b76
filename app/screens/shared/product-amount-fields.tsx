import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import type { MenuChoice } from "app/components/dialogs/choice-list"
import { useDialogs } from "app/components/dialogs/dialogs"
import { useFault } from "app/components/forms/faults"
import { FieldError, InputField, SelectField } from "app/components/forms/fields"
import { describeProblem } from "app/i18n/describe"
import { dotted, formatStock } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { choosable } from "app/models/queries/catalogue"
import type { Problem } from "app/rules/problem"
import type { Product, Unit } from "app/rules/records"
import { QuickProduct } from "app/screens/shelf/quick-product"
import { $stack, space } from "app/theme/tokens"
import { markedName, unitChoices } from "./choices"

interface Measure {
  productId: string | null
  unit: Unit | null
  amount: string
}

interface ProductAmountFieldsProps {
  value: Measure
  products: Map<string, Product>
  problems: { productId?: Problem; amount?: Problem }
  /** A point may have no product, and its panel has room for one line only. */
  forPoint?: boolean
  /** What a refused save calls a field of this line. */
  nameOf?(label: string): string
  onChange(change: Partial<Omit<Measure, "productId">>): void
  onProduct(product: Product | null): void
}

/** The product, amount and unit of a point or a usage line. */
export function ProductAmountFields(props: ProductAmountFieldsProps): ReactElement {
  const {
    value,
    products,
    problems,
    forPoint,
    nameOf = (label) => label,
    onChange,
    onProduct,
  } = props
  const dialogs = useDialogs()

  const current = products.get(value.productId ?? "")
  async function addProduct() {
    const added = await dialogs.show<Product>(t("shelf.add"), (close) => (
      <QuickProduct products={[...products.values()]} onAdded={close} />
    ))
    if (added) onProduct(added)
  }

  async function chooseProduct() {
    if (!choosable(products, value.productId).length) return addProduct()
    const choices: MenuChoice<Product | "new" | null>[] = [
      ...choosable(products, value.productId).map((product) => ({
        value: product,
        label: markedName(product),
        detail: dotted(product.brand, formatStock(product)),
      })),
      ...(forPoint ? [{ value: null, label: t("map.noProduct") }] : []),
      { value: "new", label: t("shelf.add"), icon: "add" },
    ]
    const choice = await dialogs.choose(t("field.product"), choices, current)
    if (choice === "new") await addProduct()
    else if (choice !== undefined && choice !== current) onProduct(choice)
  }

  async function chooseUnit() {
    const unit = await dialogs.choose(t("field.unit"), unitChoices(), value.unit ?? undefined)
    if (unit) onChange({ unit })
  }

  const problem = problems.productId ?? problems.amount
  const view = useFault(nameOf(t(problems.productId ? "field.product" : "field.amount")), !!problem)
  return (
    <View ref={view} collapsable={false} style={$stack}>
      <View style={$fields}>
        <SelectField
          compact={forPoint ? "bare" : true}
          label={t("field.product")}
          value={current && markedName(current)}
          onPress={chooseProduct}
          style={forPoint ? $product : $wholeLine}
        />
        <InputField
          compact={forPoint ? "bare" : true}
          label={t("field.amount")}
          inputMode="decimal"
          selectTextOnFocus
          invalid={!!problems.amount}
          value={value.amount}
          onChangeText={(amount) => onChange({ amount })}
          style={$amount}
        />
        <SelectField
          compact={forPoint ? "bare" : true}
          label={t("field.unit")}
          value={value.unit ? t(`unit.${value.unit}`) : undefined}
          onPress={chooseUnit}
          style={$unit}
        />
      </View>
      {problem && <FieldError text={describeProblem(problem)} />}
    </View>
  )
}

const $fields: ViewStyle = { flexDirection: "row", flexWrap: "wrap", gap: space.xs }
const $product: ViewStyle = { flex: 8 }
const $wholeLine: ViewStyle = { width: "100%" }
const $amount: ViewStyle = { flex: 6.2 }
const $unit: ViewStyle = { flex: 5.5 }
