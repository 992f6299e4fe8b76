import { Image } from "expo-image"
import { observer } from "mobx-react-lite"
import type { ReactElement, ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import type { Choice } from "app/components/basics/chips"
import { Glyph } from "app/components/basics/glyph"
import { Tappable } from "app/components/basics/tappable"
import { useDialogs } from "app/components/dialogs/dialogs"
import { Callout } from "app/components/layout/feedback"
import { Panel, ValueRow } from "app/components/layout/surfaces"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { OldPhotos } from "app/models/editors/old-photos"
import { choosable } from "app/models/queries/catalogue"
import { unique } from "app/rules/collections"
import { daysBetween } from "app/rules/days"
import { LIMITS } from "app/rules/limits"
import type { DayChoice, PlannedDay, PlanSession } from "app/rules/photos/old-photos"
import type { PickedImage } from "app/rules/photos/photos"
import type { Day } from "app/rules/records"
import { $centred, $row, $wrapRow, colours, radius, space } from "app/theme/tokens"

const IMAGES_SHOWN = 4

function Thumbnail({ image }: { image: PickedImage }): ReactElement {
  return (
    <Image
      source={{ uri: image.uri }}
      recyclingKey={image.uri}
      accessibilityLabel=""
      cachePolicy="none"
      style={$thumbnail}
    />
  )
}

interface ImagesCardProps {
  title: string
  images: PickedImage[]
  children: ReactNode
}

export function ImagesCard({ title, images, children }: ImagesCardProps): ReactElement {
  return (
    <Panel testID="old-day" style={$card}>
      <ValueRow label={title} value={t("count.photos", { count: images.length })} />
      <View style={$row}>
        {images.slice(0, IMAGES_SHOWN).map((image) => (
          <Thumbnail key={image.uri} image={image} />
        ))}
      </View>
      {children}
    </Panel>
  )
}

/** One day's photos, and where they will go. */
export const OldDayCard = observer(function OldDayCard({
  plan,
  planned,
}: {
  plan: OldPhotos
  planned: PlannedDay
}) {
  const dialogs = useDialogs()
  const { day, images, session, room } = planned
  const nameOf = (id: string | null) =>
    plan.treatments.get(id ?? "")?.name ?? plan.treatment.treatmentName

  function wordsFor({
    isNew,
    localDate,
    treatmentId,
  }: Omit<PlanSession, "id" | "photoCount">): string {
    const count = daysBetween(localDate, day)
    const where = count
      ? t("old.laterDay", { count, date: formatDay(localDate) })
      : t(isNew ? "session.new" : "old.session")
    return dotted(where, nameOf(treatmentId))
  }

  const shown = session ? wordsFor(session) : t("match.skip")

  async function choose() {
    const treatmentIds = unique([
      plan.treatment.treatmentId,
      ...choosable(plan.treatments).map(({ id }) => id),
    ])
    const choices: Choice<DayChoice>[] = [
      ...plan
        .sessionsFor(day)
        .map((one) => ({ value: { sessionId: one.id }, label: wordsFor(one) })),
      ...treatmentIds.map((id) => ({
        value: { newOf: id },
        label: wordsFor({ isNew: true, localDate: day, treatmentId: id }),
      })),
      { value: "skip", label: t("match.skip") },
    ]
    const choice = await dialogs.choose(
      formatDay(day),
      choices,
      choices.find(({ label }) => label === shown)?.value,
    )
    if (choice) plan.choose(day, choice)
  }

  const chooseStaying = () =>
    dialogs.show(t("old.chooseStaying"), (close) => <Staying {...{ plan, day }} onDone={close} />)

  return (
    <ImagesCard title={formatDay(day)} images={images}>
      <Tappable aria-label={`${t("old.goesTo")}: ${shown}`} style={$row} onPress={choose}>
        <AppText preset="small" colour={colours.action}>
          {shown}
        </AppText>
        <Glyph name="expand-more" size={20} colour={colours.action} />
      </Tappable>
      <Callout
        tone="warning"
        text={
          session &&
          images.length > room &&
          t("old.tooMany", { count: room, limit: LIMITS.photosInSession })
        }
      >
        {room > 0 && <ActionButton label={t("old.chooseStaying")} onPress={chooseStaying} />}
      </Callout>
    </ImagesCard>
  )
})

const Staying = observer(function Staying({
  plan,
  day,
  onDone,
}: {
  plan: OldPhotos
  day: Day
  onDone(): void
}) {
  const planned = plan.days.find((one) => one.day === day)
  if (!planned) return null
  const { images, kept, room } = planned
  return (
    <>
      <AppText preset="quiet">{t("photo.countOf", { count: kept.length, limit: room })}</AppText>
      <View style={$wrapRow}>
        {images.map((image, index) => (
          <Tappable
            key={image.uri}
            role="checkbox"
            aria-label={t("photo.name", { number: index + 1, caption: image.name ?? "" })}
            aria-checked={kept.includes(image)}
            style={$centred}
            onPress={() => plan.toggleStaying(planned, image.uri)}
          >
            <Thumbnail image={image} />
            <Glyph
              name={kept.includes(image) ? "check-circle" : "radio-button-unchecked"}
              size={20}
              colour={colours.action}
            />
          </Tappable>
        ))}
      </View>
      <ActionButton preset="primary" label={t("action.done")} onPress={() => onDone()} />
    </>
  )
})

const $card: ViewStyle = { gap: space.xs, padding: space.sm, paddingBottom: space.tiny }
const $thumbnail = {
  width: 60,
  height: 72,
  borderRadius: radius.control,
  backgroundColor: colours.divider,
}
