import { memo } from "react"
import type { ViewStyle } from "react-native"
import { StoredPhoto } from "app/components/photos/stored-photo"
import { RowCard } from "app/components/layout/surfaces"
import type { SessionSummary } from "app/db/session-list"
import { dotted, formatClockTime, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useStack } from "app/navigators/routes"
import type { Treatment } from "app/rules/records"
import { sessionClockTime } from "app/rules/session-time"
import { radius } from "app/theme/tokens"
import { TreatmentBadge } from "./treatment-badge"

interface SessionRowProps {
  session: SessionSummary
  treatment: Treatment | undefined
  /** Under a heading that gives the date already. */
  inDay?: boolean
}

export const SessionRow = memo(function SessionRow({ session, treatment, inDay }: SessionRowProps) {
  const navigation = useStack()
  const { id, coverFileName, pointCount, photoCount } = session
  return (
    <RowCard
      testID={inDay ? "logged-row" : "session-row"}
      leading={
        coverFileName ? (
          <StoredPhoto fileName={coverFileName} style={$thumbnail} />
        ) : (
          <TreatmentBadge treatment={treatment} />
        )
      }
      title={treatment?.name ?? ""}
      detail={dotted(
        inDay
          ? formatClockTime(sessionClockTime(session))
          : formatDay(session.localDate, "dayInYear"),
        pointCount > 0 && t("count.points", { count: pointCount }),
        photoCount > 0 && t("count.photos", { count: photoCount }),
      )}
      verb={inDay ? t("action.open") : undefined}
      onPress={() => navigation.navigate("SessionDetail", { id })}
    />
  )
})

const $thumbnail: ViewStyle = { width: 44, height: 44, borderRadius: radius.round }
