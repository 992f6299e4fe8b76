import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Glyph } from "app/components/basics/glyph"
import { Tappable } from "app/components/basics/tappable"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { placeName } from "app/i18n/map-words"
import { followUpTexts, placeTexts, techniquesOf } from "app/i18n/session-words"
import { usePages } from "app/models/hooks/use-pages"
import { useQuery } from "app/models/hooks/use-query"
import type { Catalogue } from "app/models/queries/catalogue"
import { readPlaceSummary, readWholeSessionPage } from "app/models/queries/session-lists"
import { type StackProps, useStack } from "app/navigators/routes"
import { unique } from "app/rules/collections"
import { concernsPlace } from "app/rules/editor/follow-ups"
import { LIMITS } from "app/rules/limits"
import { PLACES, pointsAtPlace } from "app/rules/map/places"
import type { Session } from "app/rules/records"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { RowList } from "app/screens/shared/row-list"
import { $fill, $row, colours, radius, space } from "app/theme/tokens"

/** Every session at one place, from all outlines and years, and every one that may have been. */
export const PlaceHistory = observer(function PlaceHistory({
  route,
  navigation,
}: StackProps<"PlaceHistory">) {
  const { place } = route.params
  const title = placeName(PLACES.get(place)!)
  const { rows, shownFilter, error, loadMore } = usePages(
    readWholeSessionPage,
    { place, unmapped: true },
    10,
  )
  const loading = useQuery(readPlaceSummary, place)
  if (!loading.data || !shownFilter) {
    return <WaitingPage title={title} loading={{ ...loading, error: loading.error ?? error }} />
  }

  const { count, unmapped, ...catalogue } = loading.data
  const limit = LIMITS.sessionsInRecord
  const upToLimit = (found: number) => ({
    count: found > limit ? t("place.over", { limit }) : found,
  })
  return (
    <StackPage
      fixed
      title={title}
      footer={
        rows.length > 0 && (
          <ActionButton
            preset="primary"
            icon="description"
            label={t("record.share")}
            onPress={() => navigation.push("ShareRecord", { filter: { place } })}
          />
        )
      }
    >
      <RowList
        stacked
        data={rows}
        keyExtractor={({ id }) => id}
        onEndReached={loadMore}
        header={
          <AppText preset="quiet">
            {dotted(
              t("place.count", upToLimit(count)),
              unmapped > 0 && t("place.unmapped", upToLimit(unmapped)),
            )}
          </AppText>
        }
        renderRow={(session) => <PlaceRow {...{ session, place }} {...catalogue} />}
      />
    </StackPage>
  )
})

function PlaceRow({
  session,
  place,
  treatments,
  products,
}: Catalogue & { session: Session; place: string }): ReactElement {
  const navigation = useStack()
  const points = pointsAtPlace(session.maps, place)
  const used = placeTexts(session, place, products)
  const quiet = unique([
    techniquesOf(session, points),
    ...points.map(({ note }) => note),
    ...followUpTexts(session, (followUp) => concernsPlace(followUp, place)),
  ]).filter(Boolean)
  return (
    <Tappable
      testID="history-row"
      style={$card}
      onPress={() => navigation.push("SessionDetail", { id: session.id })}
    >
      <View style={$fill}>
        <AppText preset="label">
          {formatDay(session.localDate)}
          <AppText preset="quiet">{` · ${dotted(treatments.get(session.treatmentId)?.name, session.touchUpOf && t("session.touchUp"))}`}</AppText>
        </AppText>
        {used.map((line, index) => (
          <AppText key={index}>{line}</AppText>
        ))}
        {quiet.map((line) => (
          <AppText key={line} preset="quiet" numberOfLines={4}>
            {line}
          </AppText>
        ))}
      </View>
      <Glyph name="chevron-right" colour={colours.quietText} />
    </Tappable>
  )
}

const $card: ViewStyle = {
  ...$row,
  padding: space.sm,
  borderRadius: radius.row,
  backgroundColor: colours.card,
}
