import { type ReactElement, useState } from "react"
import { SwitchRow } from "app/components/forms/fields"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { Badge, RowCard } from "app/components/layout/surfaces"
import { dotted } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { markCountText } from "app/i18n/map-words"
import { useQuery } from "app/models/hooks/use-query"
import { readSketchesTab } from "app/models/queries/sketches"
import type { TabProps } from "app/navigators/routes"
import { DraftRows, isSketchDraft } from "app/screens/shared/draft-rows"
import { TabPage } from "app/screens/shared/pages"
import { RowList } from "app/screens/shared/row-list"
import { useStartEditor } from "app/screens/shared/use-start-editor"
import { plannedText } from "./planned-text"

export function SketchesTab({ navigation }: TabProps<"Sketches">): ReactElement {
  const { newSketch } = useStartEditor()
  const [withConverted, setWithConverted] = useState(false)
  const { data, ...pending } = useQuery(readSketchesTab, withConverted)
  return (
    <TabPage
      fixed
      title={t("tab.Sketches")}
      add={{ label: t("sketch.add"), onPress: () => newSketch() }}
    >
      <RowList
        data={data?.sketches}
        keyExtractor={({ id }) => id}
        header={
          <>
            {data?.hasConverted && (
              <SwitchRow
                label={t("sketch.showConverted")}
                value={withConverted}
                onChange={setWithConverted}
              />
            )}
            {data ? (
              <DraftRows drafts={data.drafts.filter(isSketchDraft)} treatments={data.treatments} />
            ) : (
              <Pending {...pending} />
            )}
          </>
        }
        renderRow={({ id, status, treatmentId, plannedDate, markCounts }) => {
          const treatment = data?.treatments.get(treatmentId ?? "")
          const converted = status === "converted"
          // Its session is half written. A change to the sketch now would never reach it.
          const converting = data?.drafts.some(
            (draft) => draft.kind === "session" && draft.isNew && draft.sourceSketchId === id,
          )
          return (
            <RowCard
              testID="sketch-row"
              leading={<Badge icon={converted ? "task-alt" : "draw"} colour={treatment?.colour} />}
              title={treatment?.name ?? t("sketch.title")}
              detail={dotted(
                converted && t("sketch.converted"),
                converting && t("sketch.converting"),
                plannedText(plannedDate),
                markCountText(markCounts),
              )}
              onPress={() =>
                converting
                  ? navigation.navigate("SessionEditor", {})
                  : navigation.navigate(converted ? "ConvertedSketch" : "SketchEditor", { id })
              }
            />
          )
        }}
        footer={
          data?.sketches.length === 0 && (
            <NothingHere icon="draw" title={t("sketch.emptyTitle")} body={t("sketch.emptyBody")} />
          )
        }
      />
    </TabPage>
  )
}
