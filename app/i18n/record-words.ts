import { PLACES } from "app/rules/map/places"
import type { RecordOptions, RecordScope } from "app/rules/share/full-record"
import { t } from "./i18n"
import { placeName } from "./map-words"

/** A reader takes a record for the whole truth, so it says what it leaves out. */
export function scopeTexts(scope: RecordScope, { withNotes, withPhotos }: RecordOptions): string[] {
  const { filter, treatments, unmappedCount, otherCount } = scope
  const { place, year } = filter
  const treatment = treatments.get(filter.treatmentId ?? "")?.name
  const search = filter.search?.trim()
  return [
    place && t("record.ofPlace", { place: placeName(PLACES.get(place)!) }),
    treatment && t("record.ofTreatment", { treatment }),
    // The searched words may be a note's.
    search && t(withNotes ? "record.ofSearch" : "record.ofUnsaidSearch", { search }),
    year && t("record.ofYear", { year }),
    unmappedCount > 0 && t("record.unmapped", { count: unmappedCount }),
    t(otherCount ? "record.others" : "record.noOthers", { count: otherCount }),
    !withNotes && t("record.noNotes"),
    !withPhotos && t("record.noPhotos"),
  ].flatMap((line) => line || [])
}
