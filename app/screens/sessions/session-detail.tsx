import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText, TextGrowth } from "app/components/basics/app-text"
import { IconButton } from "app/components/basics/icon-button"
import { useDialogs } from "app/components/dialogs/dialogs"
import { RowCard } from "app/components/layout/surfaces"
import { RecordCard } from "app/components/map/record-card"
import { describeProblem } from "app/i18n/describe"
import { dotted, formatClockTime, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useQuery } from "app/models/hooks/use-query"
import { readSessionStory } from "app/models/queries/session-record"
import { useAppStore } from "app/models/stores/app-store"
import type { StackProps } from "app/navigators/routes"
import { checkFollowUpCount } from "app/rules/editor/follow-ups"
import { sessionClockTime } from "app/rules/sessions/session-time"
import { AddPhotos } from "app/screens/photos/add-photos"
import { DeleteButton } from "app/screens/shared/delete-button"
import { DraftRows } from "app/screens/shared/draft-rows"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { useStartEditor } from "app/screens/shared/use-start-editor"
import { deleteSession } from "app/services/sessions"
import { $buttonRow, $grow, $stack, space } from "app/theme/tokens"
import { Timeline } from "./timeline"

export function SessionDetail({ route, navigation }: StackProps<"SessionDetail">): ReactElement {
  const { id } = route.params
  const { diary } = useAppStore()
  const { newSession, newSketch, newFollowUp } = useStartEditor()
  const { toast } = useDialogs()
  const loading = useQuery(readSessionStory, id)
  if (!loading.data) return <WaitingPage title={t("session.title")} loading={loading} />

  const { session, treatments, products, parent, drafts } = loading.data
  const treatment = treatments.get(session.treatmentId)!
  const { maps, usages, technique, sourceSketchId } = session

  function addFollowUp() {
    const problem = checkFollowUpCount(session.followUps.length + 1)
    if (problem) toast(describeProblem(problem))
    else void newFollowUp({ sessionId: id })
  }
  return (
    <StackPage
      title={t("session.title")}
      actions={
        <IconButton
          icon="ios-share"
          label={t("action.share")}
          onPress={() => navigation.push("Share", { sessionId: id })}
        />
      }
      footer={
        <TextGrowth value={1.3}>
          <View style={$buttonRow}>
            <ActionButton
              label={t("action.edit")}
              style={$action}
              onPress={() => navigation.push("SessionEditor", { id })}
            />
            <ActionButton label={t("followUp.add")} style={$action} onPress={addFollowUp} />
            <ActionButton
              preset="primary"
              label={t("session.again")}
              style={$action}
              onPress={() => newSession({ repeatOf: id })}
            />
          </View>
        </TextGrowth>
      }
    >
      <View style={$stack}>
        <View>
          <AppText preset="title">{treatment.name}</AppText>
          <AppText preset="quiet">
            {dotted(
              formatDay(session.localDate, "fullDay"),
              formatClockTime(sessionClockTime(session)),
            )}
          </AppText>
        </View>
        <DraftRows drafts={drafts} treatments={treatments} />
        {parent && (
          <RowCard
            title={t("session.touchUp")}
            detail={t("session.touchUpOf", { date: formatDay(parent.localDate) })}
            onPress={() => navigation.push("SessionDetail", { id: parent.id })}
          />
        )}
        <RecordCard
          {...{ maps, usages, technique, products }}
          onOpen={(outline) => navigation.push("MapViewer", { id, outline })}
        />
      </View>
      <Timeline {...loading.data} />
      <AddPhotos session={session} />
      <View style={$stack}>
        {!treatment.frequencyDays && !treatment.archived && (
          <ActionButton
            preset="plain"
            icon="event-repeat"
            label={t("regimen.setFrequency")}
            onPress={() =>
              navigation.navigate("TreatmentEditor", { id: treatment.id, track: true })
            }
          />
        )}
        <ActionButton
          preset="plain"
          icon="draw"
          label={t("session.asBase")}
          onPress={() => newSketch({ baseId: id })}
        />
        {sourceSketchId && (
          <ActionButton
            preset="plain"
            label={t("session.fromSketch")}
            onPress={() => navigation.push("ConvertedSketch", { id: sourceSketchId })}
          />
        )}
        <DeleteButton
          kind="session"
          id={id}
          remove={(answer) => deleteSession(diary, id, answer)}
        />
      </View>
    </StackPage>
  )
}

const $action: ViewStyle = { ...$grow, paddingHorizontal: space.xs }
