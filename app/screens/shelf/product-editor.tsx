import type { ReactElement } from "react"
import { useForm, useWatch } from "react-hook-form"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { ChipGroup } from "app/components/basics/chips"
import { FieldFrame } from "app/components/forms/fields"
import { FormInput, FormMoment, FormQuietInput } from "app/components/forms/form-fields"
import { QuietButton, QuietFields } from "app/components/forms/quiet-fields"
import { deviceLocale } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { ruleResolver } from "app/models/editors/rule-resolver"
import { useQueryOnce } from "app/models/hooks/use-query"
import { readProductForm } from "app/models/queries/catalogue"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import type { Product, Unit } from "app/rules/records"
import {
  blankProduct,
  type ProductFields,
  productProblems,
  shownPurchasedQuantity,
  toProductFields,
} from "app/rules/shelf/product-form"
import { unitChoices } from "app/screens/shared/choices"
import { FormPage } from "app/screens/shared/form-page"
import { WaitingPage } from "app/screens/shared/pages"
import { deleteProduct, saveProduct } from "app/services/shelf"
import { space } from "app/theme/tokens"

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

function ProductForm({ id, products, use, currency }: ProductFormProps): ReactElement {
  const { diary, today } = useAppStore()
  const { decimalMark } = deviceLocale()
  const stored = products.find((product) => product.id === id) ?? null
  const form = useForm<ProductFields>({
    defaultValues: stored ? toProductFields(stored, decimalMark) : blankProduct(currency),
    resolver: ruleResolver((fields) => productProblems(fields, { stored, products, decimalMark })),
  })
  const { control } = form
  const shown = useWatch({ control }) as ProductFields
  const unit = t(`unit.${shown.unit}`)
  const decimal = { control, inputMode: "decimal" } as const
  const used = use.saved || use.drafted
  function changeUnit(next: Unit) {
    if (next === shown.unit) return
    form.setValue("unit", next, { shouldDirty: true })
    // It was typed for the other unit.
    if (shown.purchasedQuantity) form.setValue("purchasedQuantity", "")
  }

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

      {use.saved ? (
        <FieldFrame label={t("field.unit")} hint={t("problem.unitFixed")}>
          <AppText>{unit}</AppText>
        </FieldFrame>
      ) : (
        <FieldFrame label={t("field.unit")}>
          <ChipGroup
            label={t("field.unit")}
            choices={unitChoices()}
            value={shown.unit}
            onChange={changeUnit}
          />
        </FieldFrame>
      )}
      <FormInput {...decimal} name="quantity" label={t("shelf.quantity")} />
      <QuietFields>
        <FormQuietInput
          {...decimal}
          name="pricePaid"
          icon="payments"
          label={t("shelf.price")}
          hint={use.saved ? t("shelf.priceHint") : undefined}
        />
        {(!!shown.pricePaid ||
          !!shown.purchasedQuantity ||
          shown.currency !== (stored?.currency ?? currency)) && (
          <View style={$price}>
            <FormInput
              {...decimal}
              compact
              name="purchasedQuantity"
              label={t("shelf.purchasedQuantity")}
              unset={shownPurchasedQuantity(shown)}
              hint={t("shelf.purchasedHint", { unit })}
              style={$purchased}
            />
            <FormInput
              compact
              control={control}
              name="currency"
              label={t("shelf.currency")}
              autoCapitalize="characters"
              autoCorrect={false}
              style={$currency}
            />
          </View>
        )}
        <FormQuietInput control={control} name="brand" icon="sell" label={t("shelf.brand")} />
        <FormQuietInput
          {...decimal}
          name="lowThreshold"
          icon="warning-amber"
          label={t("shelf.threshold")}
        />
        {shown.purchasedAt === null ? (
          <QuietButton
            icon="event"
            label={t("shelf.purchasedAt")}
            onPress={() => form.setValue("purchasedAt", today, { shouldDirty: true })}
          />
        ) : (
          <FormMoment
            compact
            optional
            control={control}
            name="purchasedAt"
            mode="date"
            label={t("shelf.purchasedAt")}
          />
        )}
      </QuietFields>
    </FormPage>
  )
}

const $price: ViewStyle = { flexDirection: "row", gap: space.xs }
const $purchased: ViewStyle = { flex: 5 }
const $currency: ViewStyle = { flex: 4 }
