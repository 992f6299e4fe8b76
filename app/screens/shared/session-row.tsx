import { observer } from "mobx-react-lite"
import type { ViewStyle } from "react-native"
import { RowCard } from "app/components/layout/surfaces"
import { MiniMap } from "app/components/map/mini-map"
import { StoredPhoto } from "app/components/photos/stored-photo"
import { dotted, formatClockTime, formatNearDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { sessionGist } from "app/i18n/session-words"
import { useAppStore } from "app/models/stores/app-store"
import { useStack } from "app/navigators/routes"
import type { SessionSummary, Treatment } from "app/rules/records"
import { sessionClockTime } from "app/rules/sessions/session-time"
import { radius } from "app/theme/tokens"
import { TreatmentBadge } from "./treatment-badge"

interface SessionRowProps {
  session: SessionSummary
  treatment: Treatment | undefined
  /** Under a heading that gives the date already. */
  inDay?: boolean
  testID?: string
}

export const SessionRow = observer(function SessionRow({
  session,
  treatment,
  inDay,
  testID,
}: SessionRowProps) {
  const navigation = useStack()
  const { today } = useAppStore()
  const { id, coverFileName, coverMap, touchUpOf } = session
  return (
    <RowCard
      testID={testID ?? (inDay ? "logged-row" : "session-row")}
      leading={
        coverFileName ? (
          <StoredPhoto tiny fileName={coverFileName} style={$thumbnail} />
        ) : coverMap ? (
          <MiniMap outline={coverMap.baseOutline} points={coverMap.points} width={44} />
        ) : (
          <TreatmentBadge treatment={treatment} />
        )
      }
      title={treatment?.name ?? ""}
      detail={dotted(
        inDay
          ? formatClockTime(sessionClockTime(session))
          : formatNearDay(session.localDate, today),
        touchUpOf && t("session.touchUp"),
      )}
      more={sessionGist(session)}
      verb={inDay ? t("action.open") : undefined}
      onPress={() => navigation.navigate("SessionDetail", { id })}
    />
  )
})

const $thumbnail: ViewStyle = { width: 44, height: 44, borderRadius: radius.round }
