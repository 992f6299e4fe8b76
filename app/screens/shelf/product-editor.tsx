import type { ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { FieldFrame } from "app/components/forms/fields"
import { FormChips, FormInput, FormMoment } from "app/components/forms/form-fields"
import { deviceLocale } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { ruleResolver } from "app/models/editors/rule-resolver"
import { useQueryOnce } from "app/models/hooks/use-query"
import { readProductForm } from "app/models/queries/catalogue"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import { type ProductFields, productProblems, toProductFields } from "app/rules/product-form"
import type { Product } from "app/rules/records"
import { unitChoices } from "app/screens/shared/choices"
import { FormPage } from "app/screens/shared/form-page"
import { WaitingPage } from "app/screens/shared/pages"
import { deleteProduct, saveProduct } from "app/services/shelf"
import { $fill, space } from "app/theme/tokens"

export function ProductEditor({ route }: StackProps<"ProductEditor">): ReactElement {
  const { id } = route.params
  const loading = useQueryOnce(readProductForm, id)
  if (!loading.data) return <WaitingPage title={t("field.product")} loading={loading} />
  return <ProductForm id={id} {...loading.data} />
}

interface ProductFormProps {
  id: string
  products: Product[]
  use: Record<"saved" | "drafted", boolean>
  currency: string
}

const BLANK: Omit<ProductFields, "currency"> = {
  name: "",
  brand: "",
  unit: "ml",
  quantity: "",
  lowThreshold: "",
  pricePaid: "",
  purchasedQuantity: "",
  purchasedAt: null,
}

function ProductForm({ id, products, use, currency }: ProductFormProps): ReactElement {
  const { diary } = useAppStore()
  const { decimalMark } = deviceLocale()
  const stored = products.find((product) => product.id === id) ?? null
  const form = useForm<ProductFields>({
    defaultValues: stored ? toProductFields(stored, decimalMark) : { ...BLANK, currency },
    resolver: ruleResolver((fields) => productProblems(fields, { stored, products, decimalMark })),
  })
  const { control } = form
  const unit = t(`unit.${useWatch({ control, name: "unit" })}`)
  const decimal = { control, inputMode: "decimal" } as const
  const used = use.saved || use.drafted
  const remove = {
    label: t("action.delete"),
    question: {
      title: t("shelf.deleteTitle"),
      body: t(used ? "shelf.deleteArchives" : "shelf.deleteBody"),
      verb: t(used ? "action.archive" : "action.delete"),
    },
    act: () => deleteProduct(diary, id),
  }

  return (
    <FormPage
      title={t(stored ? "shelf.edit" : "shelf.add")}
      form={form}
      onSave={(fields) => saveProduct(diary, id, fields)}
      endings={stored && !(stored.archived && used) ? [remove] : []}
    >
      <FormInput required control={control} name="name" label={t("field.name")} />
      <FormInput control={control} name="brand" label={t("shelf.brand")} />
      {use.saved ? (
        <FieldFrame label={t("field.unit")} hint={t("problem.unitFixed")}>
          <AppText>{unit}</AppText>
        </FieldFrame>
      ) : (
        <FormChips control={control} name="unit" label={t("field.unit")} choices={unitChoices()} />
      )}
      <FormInput {...decimal} name="quantity" label={t("shelf.quantity")} />
      <FormInput {...decimal} name="lowThreshold" label={t("shelf.threshold")} />
      <View style={$price}>
        <FormInput
          {...decimal}
          name="pricePaid"
          label={t("shelf.price")}
          hint={use.saved ? t("shelf.priceHint") : undefined}
          style={$fill}
        />
        <FormInput
          control={control}
          name="currency"
          label={t("shelf.currency")}
          autoCapitalize="characters"
          autoCorrect={false}
          style={$fill}
        />
      </View>
      <FormInput
        {...decimal}
        name="purchasedQuantity"
        label={t("shelf.purchasedQuantity")}
        hint={t(stored ? "shelf.purchasedHint" : "shelf.purchasedHintNew", { unit })}
      />
      <FormMoment
        optional
        control={control}
        name="purchasedAt"
        mode="date"
        label={t("shelf.purchasedAt")}
      />
    </FormPage>
  )
}

const $price: ViewStyle = { flexDirection: "row", gap: space.xs }
