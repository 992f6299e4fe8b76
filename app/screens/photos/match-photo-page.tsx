import { when } from "mobx"
import { type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { Chip } from "app/components/basics/chips"
import { useDialogs } from "app/components/dialogs/dialogs"
import { dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { diaryIntake, type PhotoIntake } from "app/models/editors/photo-intake"
import { useQuery } from "app/models/hooks/use-query"
import { type Match, readMatch } from "app/models/queries/photos"
import { useAppStore } from "app/models/stores/app-store"
import { type StackProps, useStack } from "app/navigators/routes"
import { newId } from "app/platform/ids"
import { clockTimeOf } from "app/rules/days"
import { LIMITS } from "app/rules/limits"
import type { PhotoTag } from "app/rules/records"
import { sessionChoices } from "app/screens/shared/choices"
import { WaitingPage } from "app/screens/shared/pages"
import { MatchCamera } from "./match-camera"
import { tagging } from "./photo-adder"

/** The camera outside an editor. Its shots go into a saved session, or make one. */
export function MatchPhotoPage({ route }: StackProps<"MatchPhoto">): ReactElement {
  const loading = useQuery(readMatch, route.params.ids, route.params.sessionId ?? null)
  if (!loading.data) return <WaitingPage title={t("match.open")} loading={loading} />
  return <Matching {...loading.data} tag={route.params.tag} />
}

function Matching({
  photos,
  sessions,
  treatments,
  startId,
  tag,
}: Match & { tag?: PhotoTag }): ReactElement {
  const navigation = useStack()
  const { diary, today } = useAppStore()
  const dialogs = useDialogs()
  const [freshId] = useState(newId)
  const [time] = useState(() => clockTimeOf(Date.now()))
  const [sessionId, setSessionId] = useState(startId ?? freshId)
  const { treatmentId } = photos[0]
  const choices = [
    { value: freshId, label: treatments.get(treatmentId)!.name, detail: t("session.new") },
    ...sessionChoices(sessions, treatments),
  ]
  const { label, detail } = choices.find(({ value }) => value === sessionId) ?? choices[0]
  const session = dotted(label, detail)
  const makes =
    sessionId === freshId ? { treatmentId, treatmentName: "", date: today, time } : undefined
  const intake = diaryIntake(diary)
  useAddedToast(intake, t("match.addedTo", { session }))

  return (
    <MatchCamera
      {...{ photos, intake }}
      destination={{ sessionId, makes, ...tagging(tag, makes ? "before" : "after") }}
      room={LIMITS.photosInSession - (sessions.find(({ id }) => id === sessionId)?.photoCount ?? 0)}
      onDone={() => navigation.isFocused() && navigation.goBack()}
    >
      <Chip
        opens
        label={t("match.goesTo", { session })}
        onPress={async () =>
          setSessionId((await dialogs.choose(t("session.title"), choices, sessionId)) ?? sessionId)
        }
      />
    </MatchCamera>
  )
}

/** The screen beneath may not show that session, so a shot that is still being stored is told of. */
function useAddedToast(intake: PhotoIntake, text: string): void {
  const { toast } = useDialogs()
  const tell = useEffectEvent(() => {
    const { added } = intake.tally
    if (intake.busy)
      void when(() => intake.tally.added > added || !intake.busy).then(
        () => intake.tally.added > added && toast(text),
      )
  })
  useEffect(() => () => tell(), [])
}
