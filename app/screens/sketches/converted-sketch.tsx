import type { ReactElement } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Panel } from "app/components/layout/surfaces"
import { RecordCard } from "app/components/map/record-card"
import { dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useQuery } from "app/models/hooks/use-query"
import { readSketchRecord } from "app/models/queries/sketches"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import { DeleteButton } from "app/screens/shared/delete-button"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { useStartEditor } from "app/screens/shared/use-start-editor"
import { deleteSketch } from "app/services/sketches"
import { plannedText } from "./planned-text"

export function ConvertedSketch({
  route,
  navigation,
}: StackProps<"ConvertedSketch">): ReactElement {
  const { id } = route.params
  const { diary } = useAppStore()
  const { newSketch } = useStartEditor()
  const loading = useQuery(readSketchRecord, id)
  if (!loading.data) return <WaitingPage title={t("sketch.title")} loading={loading} />

  const { sketch, treatments, products } = loading.data
  const sessionId = sketch.convertedSessionId
  return (
    <StackPage title={t("sketch.title")}>
      <Panel>
        <AppText preset="section">
          {treatments.get(sketch.treatmentId ?? "")?.name ?? t("sketch.title")}
        </AppText>
        <AppText preset="quiet">
          {dotted(t("sketch.converted"), plannedText(sketch.plannedDate))}
        </AppText>
        {!!sketch.notes && <AppText selectable>{sketch.notes}</AppText>}
        {sessionId ? (
          <ActionButton
            label={t("sketch.openSession")}
            onPress={() => navigation.navigate("SessionDetail", { id: sessionId })}
          />
        ) : (
          <AppText preset="quiet">{t("sketch.sessionGone")}</AppText>
        )}
      </Panel>
      <RecordCard
        maps={sketch.maps}
        products={products}
        onOpen={(outline) => navigation.push("MapViewer", { id, outline })}
      />
      <ActionButton
        icon="draw"
        label={t("session.asBase")}
        onPress={() => newSketch({ baseId: id })}
      />
      <DeleteButton kind="sketch" id={id} remove={() => deleteSketch(diary, id)} />
    </StackPage>
  )
}
