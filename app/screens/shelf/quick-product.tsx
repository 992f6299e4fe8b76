import { type ReactElement, useEffect } from "react"
import { useForm } from "react-hook-form"
import { ActionButton } from "app/components/basics/action-button"
import { useElapsed } from "app/components/basics/use-elapsed"
import { FormChips, FormInput } from "app/components/forms/form-fields"
import { Callout } from "app/components/layout/feedback"
import { deviceLocale } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { ruleResolver } from "app/models/editors/rule-resolver"
import { useTask } from "app/models/hooks/use-task"
import { useAppStore } from "app/models/stores/app-store"
import { newId } from "app/platform/ids"
import { readLocalCurrency } from "app/platform/locale"
import type { Product } from "app/rules/records"
import { blankProduct, type ProductFields, productProblems } from "app/rules/shelf/product-form"
import { unitChoices } from "app/screens/shared/choices"
import { saveProduct } from "app/services/shelf"

/** All that a session needs of a product. The Shelf takes the rest, later or never. */
export function QuickProduct({
  products,
  onAdded,
}: {
  products: Product[]
  onAdded(product: Product): void
}): ReactElement {
  const { diary } = useAppStore()
  const task = useTask()
  const context = { stored: null, products, decimalMark: deviceLocale().decimalMark }
  const { control, handleSubmit, setFocus } = useForm<ProductFields>({
    // No unit is chosen beforehand, since an overlooked one would misstate every amount.
    defaultValues: { ...blankProduct(""), unit: undefined },
    resolver: ruleResolver((fields) => ({
      name: productProblems(fields, context).name,
      unit: fields.unit ? undefined : { code: "required" },
    })),
  })
  // Focusing a field in a sheet that is still rising scrolls the sheet out of place.
  const hasRisen = useElapsed(400)
  useEffect(() => void (hasRisen && setFocus("name")), [hasRisen, setFocus])
  const save = handleSubmit(async (fields) =>
    onAdded(await saveProduct(diary, newId(), { ...fields, currency: await readLocalCurrency() })),
  )

  return (
    <>
      <FormInput required control={control} name="name" label={t("field.name")} />
      <FormChips
        required
        control={control}
        name="unit"
        label={t("field.unit")}
        choices={unitChoices()}
      />
      <Callout text={task.error} />
      <ActionButton
        preset="primary"
        label={t("action.save")}
        busy={task.busy}
        onPress={() => task.run(save)}
      />
    </>
  )
}
