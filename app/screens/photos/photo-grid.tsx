import { observer } from "mobx-react-lite"
import { type ReactElement, type ReactNode, useMemo, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Chip, SideScroller } from "app/components/basics/chips"
import { MenuChip } from "app/components/dialogs/menu-chip"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { PhotoTile } from "app/components/photos/photo-tiles"
import { dotted, formatDay, formatMonth } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { dayName, photoCaption } from "app/i18n/photo-words"
import { usePages } from "app/models/hooks/use-pages"
import { useQuery } from "app/models/hooks/use-query"
import { readPhotoFilters, readPhotoPage } from "app/models/queries/photos"
import { useAppStore } from "app/models/stores/app-store"
import { groupBy, inBatches } from "app/rules/collections"
import { daysBetween, monthOf } from "app/rules/days"
import type { DiaryPhoto, PhotoFilter } from "app/rules/records"
import { treatmentFilterChoices } from "app/screens/shared/choices"
import { RowList } from "app/screens/shared/row-list"
import { $fill, $row } from "app/theme/tokens"

interface PhotoGridProps {
  filter: PhotoFilter
  /** Makes the grid a choice. */
  chosenIds?: string[]
  several?: boolean
  header?: ReactNode
  stacked?: boolean
  onPress(photo: DiaryPhoto): void
}

const COLUMNS = 3
const PAGE_SIZE = 30

/** A month's heading, or one line of photos. */
type GridRow = string | DiaryPhoto[]

function gridRows(photos: DiaryPhoto[]): GridRow[] {
  return [...groupBy(photos, (photo) => monthOf(photo.localDate))].flatMap(
    ([month, own]): GridRow[] => [month, ...inBatches(own, COLUMNS)],
  )
}

function gridCaption(photo: DiaryPhoto, { view }: PhotoFilter): string {
  const day = daysBetween(photo.sessionDate, photo.localDate)
  const when = dotted(
    formatDay(photo.localDate, "dayInMonth"),
    day > 0 ? dayName(day) : t(`photo.${photo.tag}`),
  )
  return photo.view && !view ? `${when}\n${photo.view}` : when
}

/** Every photo that the filter selects, newest first, by month. */
export const PhotoGrid = observer(function PhotoGrid(props: PhotoGridProps) {
  const { filter, chosenIds, several, header, stacked, onPress } = props
  const store = useAppStore()
  const { rows: photos, shownFilter, error, loadMore } = usePages(readPhotoPage, filter, PAGE_SIZE)
  const rows = useMemo(() => gridRows(photos), [photos])
  const isFiltered = !!(shownFilter?.treatmentId ?? shownFilter?.view)
  return (
    <RowList
      data={rows}
      stacked={stacked}
      topKey={shownFilter}
      keyExtractor={(row) => (typeof row === "string" ? row : row[0].id)}
      onEndReached={loadMore}
      header={header}
      renderRow={(row) =>
        typeof row === "string" ? (
          <AppText preset="section">{formatMonth(row)}</AppText>
        ) : (
          <View style={$line}>
            {Array.from({ length: COLUMNS }, (_, column) => {
              const photo = row.at(column)
              if (!photo) return <View key={column} style={$fill} />
              const name = dotted(
                formatDay(photo.localDate),
                photoCaption(photo, photo.sessionDate),
              )
              return (
                <PhotoTile
                  key={column}
                  {...{ photo, name, several }}
                  caption={gridCaption(photo, filter)}
                  chosen={chosenIds?.includes(photo.id)}
                  style={$fill}
                  onPress={() => onPress(photo)}
                />
              )
            })}
          </View>
        )
      }
      footer={
        error ? (
          <Pending error={error} retry={() => store.reload()} />
        ) : (
          shownFilter &&
          !rows.length && (
            <NothingHere
              icon="photo-library"
              body={t(isFiltered ? "photo.noMatch" : "photo.empty")}
            />
          )
        )
      }
    />
  )
})

/** The chips that narrow a grid, and the filter that they make. */
export function usePhotoFilter(first: PhotoFilter = {}): [PhotoFilter, ReactElement] {
  const [wanted, setWanted] = useState(first)
  const { data } = useQuery(readPhotoFilters)
  // A filter ends with the last photo of its view, or the last session of its treatment.
  const filter = {
    treatmentId:
      (data
        ? data.treatments.find(({ id }) => id === wanted.treatmentId)?.id
        : wanted.treatmentId) ?? null,
    view: (data ? data.views.find((view) => view === wanted.view) : wanted.view) ?? null,
  }
  const chips = (
    <SideScroller>
      <MenuChip
        label={t("field.treatment")}
        choices={treatmentFilterChoices(data?.treatments ?? [])}
        value={filter.treatmentId}
        onChange={(treatmentId) => setWanted({ ...filter, treatmentId })}
      />
      {data?.views.map((view) => (
        <Chip
          key={view}
          role="checkbox"
          repeatable={false}
          label={view}
          chosen={view === filter.view}
          onPress={() => setWanted({ ...filter, view: view === filter.view ? null : view })}
        />
      ))}
    </SideScroller>
  )
  return [filter, chips]
}

const $line: ViewStyle = { ...$row, alignItems: "flex-start" }
