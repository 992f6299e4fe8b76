import type { ReactElement } from "react"
import { type FieldValues, type Path, type PathValue, type UseFormReturn } from "react-hook-form"
import { Chip } from "app/components/basics/chips"
import { FormChips } from "app/components/forms/form-fields"
import { t } from "app/i18n/i18n"
import { choosable } from "app/models/queries/catalogue"
import type { Treatment } from "app/rules/records"
import { treatmentChoices } from "app/screens/shared/choices"
import { useNewRecord } from "./use-new-record"

interface TreatmentFieldProps<Fields extends FieldValues> {
  form: UseFormReturn<Fields>
  treatments: Map<string, Treatment>
  required?: boolean
}

export function TreatmentField<Fields extends { treatmentId: string | null }>(
  props: TreatmentFieldProps<Fields>,
): ReactElement {
  const { form, treatments, required } = props
  const name = "treatmentId" as Path<Fields>
  const newTreatment = useNewRecord("TreatmentEditor", treatments)
  const choices = treatmentChoices(
    choosable(treatments, form.formState.defaultValues?.treatmentId as string),
  )
  const take = ({ id }: Treatment) =>
    form.setValue(name, id as PathValue<Fields, typeof name>, { shouldValidate: true })
  return (
    <FormChips
      control={form.control}
      name={name}
      label={t("field.treatment")}
      required={required}
      choices={required ? choices : [{ value: null, label: t("field.none") }, ...choices]}
    >
      <Chip icon="add" label={t("regimen.add")} onPress={() => newTreatment(take)} />
    </FormChips>
  )
}
