import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Glyph } from "app/components/basics/glyph"
import { Tappable } from "app/components/basics/tappable"
import { RowCard } from "app/components/layout/surfaces"
import { PhotoTiles } from "app/components/photos/photo-tiles"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { markNumber, markSummary, spotName } from "app/i18n/map-words"
import { dayName } from "app/i18n/photo-words"
import { sessionGist } from "app/i18n/session-words"
import type { SessionStory } from "app/models/queries/session-record"
import { useStack } from "app/navigators/routes"
import { allPoints } from "app/rules/map/map-totals"
import { timelineOf } from "app/rules/sessions/timeline"
import { $row, colours, radius, space } from "app/theme/tokens"

/** How it healed: a session's photos, notes, follow-ups and touch-ups, by day. */
export function Timeline({ session, touchUps, products }: SessionStory): ReactElement | null {
  const navigation = useStack()
  const { id: sessionId, maps, notes } = session
  const noted = allPoints(maps).filter(({ note }) => note)
  const days = timelineOf(session, touchUps).filter(
    (day) =>
      day.photos.length + day.followUps.length + day.touchUps.length > 0 ||
      !!notes ||
      noted.length > 0,
  )
  if (!days.length) return null

  const pointNotes = maps.flatMap(({ baseOutline: outline, points }) =>
    points.map(
      (point, index) =>
        !!point.note && (
          <Entry
            key={point.id}
            testID="point-note"
            about={dotted(markNumber(point, index + 1), markSummary(outline, point, products))}
            text={point.note}
            onPress={() =>
              navigation.push("MapViewer", { id: sessionId, outline, pointId: point.id })
            }
          />
        ),
    ),
  )

  return (
    <View>
      {days.map((day, index) => (
        <View
          key={day.date}
          testID="timeline-day"
          style={[$day, index < days.length - 1 && $continues]}
        >
          <View style={$node} />
          <AppText preset="label" role="heading">
            {dayName(day.number)}
            <AppText preset="quiet">{` · ${formatDay(day.date)}`}</AppText>
          </AppText>
          <PhotoTiles
            strip
            photos={day.photos}
            sessionDate={session.localDate}
            onPress={({ id }) => navigation.push("PhotoViewer", { id, filter: { sessionId } })}
          />
          {day.number === 0 && !!notes && <AppText selectable>{notes}</AppText>}
          {day.number === 0 && pointNotes}
          {day.followUps.map(({ id, text, spot }) => (
            <Entry
              key={id}
              testID="follow-up"
              about={spot && spotName(spot)}
              text={text}
              onPress={() => navigation.navigate("FollowUpEditor", { sessionId, id })}
            />
          ))}
          {day.touchUps.map((touchUp) => (
            <RowCard
              key={touchUp.id}
              testID="touch-up"
              title={t("session.touchUp")}
              more={sessionGist(touchUp)}
              onPress={() => navigation.push("SessionDetail", { id: touchUp.id })}
            />
          ))}
        </View>
      ))}
    </View>
  )
}

interface EntryProps {
  testID: string
  about: string | null
  text: string
  onPress(): void
}

function Entry({ about, text, ...tap }: EntryProps): ReactElement {
  return (
    <Tappable style={$entry} {...tap}>
      {about && (
        <View style={$about}>
          <Glyph name="place" size={16} colour={colours.indigo} />
          <AppText preset="quiet">{about}</AppText>
        </View>
      )}
      {!!text && <AppText>{text}</AppText>}
    </Tappable>
  )
}

const $day: ViewStyle = {
  gap: space.xs,
  marginLeft: space.tiny,
  paddingLeft: space.md,
  borderLeftWidth: 2,
  borderColor: colours.divider,
}
const $continues: ViewStyle = { paddingBottom: space.lg }
const $node: ViewStyle = {
  position: "absolute",
  top: 6,
  left: -7,
  width: 12,
  height: 12,
  borderRadius: radius.round,
  backgroundColor: colours.action,
}
const $entry: ViewStyle = {
  justifyContent: "center",
  padding: space.sm,
  borderRadius: radius.row,
  backgroundColor: colours.card,
}
const $about: ViewStyle = { ...$row, gap: space.tiny }
