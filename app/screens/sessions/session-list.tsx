import { observer } from "mobx-react-lite"
import { memo, useEffect, useMemo } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Chip, ChipGroup, SideScroller } from "app/components/basics/chips"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { formatMonth } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { placeName } from "app/i18n/map-words"
import { usePages } from "app/models/hooks/use-pages"
import { useQuery } from "app/models/hooks/use-query"
import { readSessionPage, readSessionsTab } from "app/models/queries/session-lists"
import { useAppStore } from "app/models/stores/app-store"
import { useStack } from "app/navigators/routes"
import type { TreatmentStatus } from "app/rules/calendar/due-dates"
import { groupBy } from "app/rules/collections"
import { monthOf } from "app/rules/days"
import { PLACES } from "app/rules/map/places"
import type { SessionFilter, SessionSummary } from "app/rules/records"
import { placesSearched } from "app/rules/sessions/search"
import { treatmentChoices } from "app/screens/shared/choices"
import { DraftRows, isSketchDraft } from "app/screens/shared/draft-rows"
import { RowList } from "app/screens/shared/row-list"
import { SessionRow } from "app/screens/shared/session-row"

interface SessionListProps {
  filter: SessionFilter
  narrow(change: SessionFilter): void
  onAddOldPhotos(): void
}

/** Sessions under their months. A month is a string. */
function underMonths(sessions: SessionSummary[]): (string | SessionSummary)[] {
  return [...groupBy(sessions, ({ localDate }) => monthOf(localDate))].flatMap(([month, own]) => [
    month,
    ...own,
  ])
}

export const SessionList = observer(function SessionList({
  filter,
  narrow,
  onAddOldPhotos,
}: SessionListProps) {
  const store = useAppStore()
  const navigation = useStack()
  const { rows: sessions, shownFilter, error, loadMore } = usePages(readSessionPage, filter)
  const { data } = useQuery(readSessionsTab)
  const rows = useMemo(() => underMonths(sessions), [sessions])

  if (error) return <Pending error={error} retry={() => store.reload()} />
  if (!data || !shownFilter) return null
  const { treatments, drafts } = data
  const isFiltered = !!(shownFilter.search?.trim() || shownFilter.treatmentId)
  return (
    <RowList
      data={rows}
      // A new filter, or a new latest session, starts from the top.
      topKey={JSON.stringify([shownFilter, sessions.at(0)?.id])}
      keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
      onEndReached={loadMore}
      header={
        <>
          <TreatmentFilter {...{ treatments, narrow }} treatmentId={filter.treatmentId ?? null} />
          {isFiltered && rows.length > 0 && (
            <SideScroller>
              {placesSearched(shownFilter.search ?? "").map((place) => (
                <Chip
                  key={place}
                  icon="place"
                  label={t("place.historyOf", { place: placeName(PLACES.get(place)!) })}
                  onPress={() => navigation.navigate("PlaceHistory", { place })}
                />
              ))}
              <Chip
                icon="description"
                label={t("record.share")}
                onPress={() => navigation.navigate("ShareRecord", { filter: shownFilter })}
              />
            </SideScroller>
          )}
          <DraftRows
            drafts={drafts.filter((draft) => !isSketchDraft(draft))}
            treatments={treatments}
          />
        </>
      }
      renderRow={(row) =>
        typeof row === "string" ? (
          <AppText preset="section">{formatMonth(row)}</AppText>
        ) : (
          <SessionRow session={row} treatment={treatments.get(row.treatmentId)} />
        )
      }
      footer={
        !rows.length &&
        (isFiltered ? (
          <NothingHere
            icon="search-off"
            title={t("session.noMatchTitle")}
            body={t("session.noMatchBody")}
          />
        ) : (
          <NothingHere
            icon="auto-stories"
            title={t("session.emptyTitle")}
            body={t("session.emptyBody")}
          >
            <ActionButton
              icon="add-photo-alternate"
              label={t("old.title")}
              onPress={onAddOldPhotos}
            />
          </NothingHere>
        ))
      }
    />
  )
})

interface TreatmentFilterProps extends Pick<SessionListProps, "narrow"> {
  treatments: Map<string, TreatmentStatus>
  treatmentId: string | null
}

const TreatmentFilter = memo(function TreatmentFilter({
  treatments,
  treatmentId,
  narrow,
}: TreatmentFilterProps) {
  const logged = [...treatments.values()].filter((one) => one.lastSessionDate)
  // A filter ends with its treatment's last session.
  const isOrphaned = !!treatmentId && !logged.some(({ id }) => id === treatmentId)
  useEffect(() => {
    if (isOrphaned) narrow({ treatmentId: null })
  }, [isOrphaned, narrow])
  if (logged.length < 2 && !treatmentId) return null
  return (
    <ChipGroup
      oneLine
      label={t("field.treatment")}
      choices={[{ value: null, label: t("session.all") }, ...treatmentChoices(logged)]}
      value={treatmentId}
      onChange={(id) => narrow({ treatmentId: id })}
    />
  )
})
