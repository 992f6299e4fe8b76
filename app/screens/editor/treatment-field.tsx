import type { ReactElement } from "react"
import { useController, useWatch } from "react-hook-form"
import type { SessionEditor } from "app/models/editors/session-editor"
import type { Treatment } from "app/rules/records"
import { TreatmentOrName } from "app/screens/shared/treatment-chips"

interface SessionTreatmentProps {
  editor: SessionEditor
  treatments: Map<string, Treatment>
}

export function SessionTreatment({ editor, treatments }: SessionTreatmentProps): ReactElement {
  const { control } = editor.form
  const treatmentId = useWatch({ control, name: "treatmentId" })
  const { field, fieldState } = useController({ control, name: "treatmentName" })
  return (
    <TreatmentOrName
      {...{ treatments, treatmentId }}
      treatmentName={field.value}
      error={fieldState.error?.message}
      onChange={(choice) => editor.chooseTreatment(choice)}
    />
  )
}
