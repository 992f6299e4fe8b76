import { when } from "mobx"
import type { ReactElement } from "react"
import { useDialogs } from "app/components/dialogs/dialogs"
import { formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useQueryOnce } from "app/models/hooks/use-query"
import { type MatchTarget, readMatchTarget } from "app/models/queries/photos"
import { type StackProps, useStack } from "app/navigators/routes"
import { checkDay } from "app/rules/days"
import { WaitingPage } from "app/screens/shared/pages"
import { MatchCamera } from "./match-camera"
import { useStoredIntake } from "./photo-adder"

/** "Match this photo" outside an editor. */
export function MatchPhotoPage({ route }: StackProps<"MatchPhoto">): ReactElement {
  const loading = useQueryOnce(readMatchTarget, route.params.id)
  if (!loading.data) return <WaitingPage title={t("match.open")} loading={loading} />
  return <Matching {...loading.data} />
}

function Matching({ photo, treatment, destination, day, isNewSession }: MatchTarget): ReactElement {
  const navigation = useStack()
  const { toast } = useDialogs()
  const intake = useStoredIntake(destination, isNewSession ? "before" : "after")
  const words = { treatment: treatment.name, date: checkDay(day) ? "" : formatDay(day) }
  const kind = isNewSession ? "Draft" : "Session"

  // An editor opened meanwhile would not hear of the photo, so the page waits for its import.
  async function leave() {
    const kept = intake.busy
    await when(() => !intake.busy)
    if (kept) toast(intake.messages.join("\n") || t(`match.addedTo${kind}`, words))
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <MatchCamera
      photos={[photo]}
      intake={intake}
      destination={t(`match.goesTo${kind}`, words)}
      onDone={leave}
    />
  )
}
