import { usePreventRemove } from "@react-navigation/native"
import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect, useEffectEvent } from "react"
import { type TextStyle, View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { useDialogs } from "app/components/dialogs/dialogs"
import { MomentField } from "app/components/forms/moment-field"
import { Callout, ProgressBar } from "app/components/layout/feedback"
import { describeProblem } from "app/i18n/describe"
import { t } from "app/i18n/i18n"
import { OldPhotos } from "app/models/editors/old-photos"
import { useOnce } from "app/models/hooks/use-query"
import { useTask } from "app/models/hooks/use-task"
import { useAppStore } from "app/models/stores/app-store"
import { type StackProps, useStack } from "app/navigators/routes"
import { unique } from "app/rules/collections"
import { LIMITS } from "app/rules/limits"
import { StackPage, WaitingPage } from "app/screens/shared/pages"
import { RowList } from "app/screens/shared/row-list"
import { TreatmentOrName } from "app/screens/shared/treatment-chips"
import { $wrapRow } from "app/theme/tokens"
import { ImagesCard, OldDayCard } from "./old-day-card"

export function OldPhotosPage({ route }: StackProps<"OldPhotos">): ReactElement {
  const store = useAppStore()
  // The sweep after a start would take the picker's copies.
  const loading = useOnce(() =>
    store.tidied().then(() => OldPhotos.open(store.diary, route.params.treatmentId)),
  )
  return loading.data ? (
    <Planning plan={loading.data} />
  ) : (
    <WaitingPage title={t("old.title")} loading={loading} />
  )
}

const Planning = observer(function Planning({ plan }: { plan: OldPhotos }) {
  const navigation = useStack()
  const dialogs = useDialogs()
  const task = useTask()
  const { images, days, undated, reading, leftOut } = plan
  const photosText = (count: number) => t("count.photos", { count })
  const filled = days.filter(({ kept }) => kept.length)
  const photos = filled.reduce((sum, { kept }) => sum + kept.length, 0)
  const count = unique(filled.flatMap(({ session }) => (session!.isNew ? session : []))).length

  const leave = () => navigation.isFocused() && navigation.goBack()
  const pick = () => task.run(() => plan.pick().then(() => plan.images.length || leave()))
  const pickAtFirst = useEffectEvent(pick)
  useEffect(() => {
    void pickAtFirst()
    return () => plan.close()
  }, [plan])

  usePreventRemove(images.length > 0, async ({ data }) => {
    if (!plan.images.length || (await dialogs.confirmDiscard())) navigation.dispatch(data.action)
  })

  return (
    <StackPage
      fixed
      title={t("old.title")}
      footer={
        <>
          <Callout text={task.error} />
          {reading && <ProgressBar label={t("old.reading")} {...reading} />}
          <ActionButton
            preset="primary"
            label={t(count ? "old.confirmWithSessions" : "old.confirm", {
              photos: photosText(photos),
              sessions: t("count.sessions", { count }),
            })}
            disabled={!photos}
            busy={task.busy}
            onPress={() => task.run(() => plan.confirm().then(leave))}
          />
        </>
      }
    >
      <RowList
        stacked
        data={days}
        keyExtractor={({ day }) => day}
        renderRow={(day) => <OldDayCard plan={plan} planned={day} />}
        header={
          images.length > 0 && (
            <>
              <View style={$wrapRow}>
                <AppText preset="quiet" style={$summary}>
                  {t("old.body", {
                    photos: photosText(images.length),
                    days: t("count.days", { count: days.length }),
                  })}
                </AppText>
                {images.length < LIMITS.oldPhotos && (
                  <ActionButton label={t("old.more")} onPress={pick} />
                )}
              </View>
              <Callout
                tone="warning"
                text={
                  leftOut > 0 && t("old.overLimit", { count: leftOut, limit: LIMITS.oldPhotos })
                }
              />
              <TreatmentOrName
                {...plan.treatment}
                treatments={plan.treatments}
                onChange={(treatment) => {
                  task.forget()
                  plan.change({ treatment })
                }}
              />
              {undated.length > 0 && (
                <ImagesCard title={t("old.undated")} images={undated}>
                  <MomentField
                    compact
                    mode="date"
                    label={t("photo.date")}
                    hint={plan.givenDay ? undefined : t("old.undatedHint")}
                    error={describeProblem(plan.givenDayProblem)}
                    value={plan.givenDay}
                    onChange={(givenDay) => plan.change({ givenDay })}
                    onClear={() => plan.change({ givenDay: null })}
                  />
                </ImagesCard>
              )}
            </>
          )
        }
      />
    </StackPage>
  )
})

const $summary: TextStyle = { flexGrow: 1, flexBasis: 140 }
