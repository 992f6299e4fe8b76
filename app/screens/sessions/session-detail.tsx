import { type ReactElement, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { MapRecords } from "app/components/map/map-record"
import { PhotoTiles } from "app/components/photos/photo-tiles"
import { Panel, Section, ValueLine } from "app/components/layout/surfaces"
import { dotted, formatAmount, formatClockTime, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import { lateIntake } from "app/models/editors/photo-intake"
import { readSessionRecord } from "app/models/queries/session-record"
import { useQuery } from "app/models/hooks/use-query"
import { type StackProps, useStack } from "app/navigators/routes"
import { LIMITS } from "app/rules/limits"
import { PHOTO_TAGS, type Product, type ProductUsage, type Session } from "app/rules/records"
import { sessionClockTime } from "app/rules/session-time"
import { DeleteButton } from "app/screens/shared/delete-button"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { PhotoAdder } from "app/screens/shared/photo-adder"
import { TreatmentBadge } from "app/screens/shared/treatment-badge"
import { useStartEditor } from "app/screens/shared/use-start-editor"
import { deleteSession } from "app/services/sessions"
import { $fill, $row, $stack, space } from "app/theme/tokens"

export function SessionDetail({ route, navigation }: StackProps<"SessionDetail">): ReactElement {
  const { id } = route.params
  const { diary } = useAppStore()
  const { newSession, newSketch } = useStartEditor()
  const loading = useQuery(readSessionRecord, id)
  if (!loading.data) return <WaitingPage title={t("session.title")} loading={loading} />

  const { session, treatments, products } = loading.data
  const { usages, notes, sourceSketchId } = session
  const treatment = treatments.get(session.treatmentId)
  return (
    <StackPage
      title={t("session.title")}
      actions={
        <IconButton
          icon="ios-share"
          label={t("action.share")}
          onPress={() => navigation.navigate("Share", { id })}
        />
      }
      footer={
        <View style={$actions}>
          <ActionButton
            label={t("action.edit")}
            style={$fill}
            onPress={() => navigation.navigate("SessionEditor", { id })}
          />
          <ActionButton
            preset="primary"
            label={t("session.again")}
            style={$wide}
            onPress={() => newSession({ repeatOf: id })}
          />
        </View>
      }
    >
      <View style={$heading}>
        <TreatmentBadge treatment={treatment} />
        <View style={$fill}>
          <AppText preset="title">{treatment?.name}</AppText>
          <AppText preset="quiet">
            {dotted(
              formatDay(session.localDate, "fullDay"),
              formatClockTime(sessionClockTime(session)),
            )}
          </AppText>
        </View>
      </View>
      <Photos key={id} session={session} />
      {!!notes && (
        <Section title={t("field.notes")}>
          <Panel>
            <AppText selectable>{notes}</AppText>
          </Panel>
        </Section>
      )}
      {usages.length > 0 && (
        <Section title={t("usage.title")}>
          <Panel>
            {usages.map((usage) => (
              <UsageLine key={usage.id} usage={usage} product={products.get(usage.productId)!} />
            ))}
          </Panel>
        </Section>
      )}
      <MapRecords maps={session.maps} products={products} />
      <View style={$stack}>
        <ActionButton
          icon="draw"
          label={t("session.asBase")}
          onPress={() => newSketch({ baseId: id })}
        />
        {sourceSketchId && (
          <ActionButton
            label={t("session.fromSketch")}
            onPress={() => navigation.navigate("ConvertedSketch", { id: sourceSketchId })}
          />
        )}
        <DeleteButton kind="session" remove={() => deleteSession(diary, id)} />
      </View>
    </StackPage>
  )
}

function Photos({ session }: { session: Session }): ReactElement {
  const navigation = useStack()
  const { diary } = useAppStore()
  const [intake] = useState(() => lateIntake(diary, session.id))
  const photos = PHOTO_TAGS.flatMap((tag) =>
    session.photos
      .filter((photo) => photo.tag === tag)
      .sort((a, b) => a.localDate.localeCompare(b.localDate)),
  )
  const sessionDate = session.localDate
  return (
    <Section
      title={t("photo.title")}
      aside={t("photo.countOf", { count: photos.length, limit: LIMITS.photosInSession })}
    >
      <PhotoTiles
        {...{ photos, sessionDate }}
        onPress={(_, index) => navigation.navigate("PhotoViewer", { photos, index, sessionDate })}
      />
      <PhotoAdder intake={intake} />
    </Section>
  )
}

function UsageLine({ usage, product }: { usage: ProductUsage; product: Product }): ReactElement {
  const { amount, unit, taken, batch } = usage
  const detail = dotted(
    product.brand,
    unit !== product.unit && t("usage.takenOf", { amount: formatAmount(taken, product.unit) }),
    batch && t("usage.batchOf", { batch }),
  )
  return (
    <View>
      <ValueLine label={product.name} value={formatAmount(amount, unit)} />
      {!!detail && <AppText preset="quiet">{detail}</AppText>}
    </View>
  )
}

const $heading: ViewStyle = { ...$row, gap: space.sm }
const $actions: ViewStyle = { ...$row, alignItems: "stretch" }
const $wide: ViewStyle = { flex: 2 }
