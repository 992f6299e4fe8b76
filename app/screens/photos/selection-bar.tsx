import type { ReactElement } from "react"
import { View } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText, TextGrowth } from "app/components/basics/app-text"
import { useDialogs } from "app/components/dialogs/dialogs"
import { UndoNote } from "app/components/layout/feedback"
import { describeError } from "app/i18n/describe"
import { t } from "app/i18n/i18n"
import { usePhotoUndo } from "app/models/hooks/use-photo-undo"
import { useQuery, useReader } from "app/models/hooks/use-query"
import { readPhotoHomes, readViews } from "app/models/queries/photos"
import { sessionChoices } from "app/screens/shared/choices"
import type { SavedPhotoChange } from "app/services/session-photos"
import { $fill, $row } from "app/theme/tokens"
import { ViewChips } from "./photo-fields"

interface SelectionBarProps {
  ids: string[]
  /** Null ends selecting. */
  onChange(ids: string[] | null): void
}

/** Gives the selected photos one view, or moves them to another session. */
export function SelectionBar({ ids, onChange }: SelectionBarProps): ReactElement {
  const dialogs = useDialogs()
  const read = useReader()
  const last = usePhotoUndo()
  const { data: views = [] } = useQuery(readViews)
  const count = ids.length
  const tell = (error: unknown) => dialogs.toast(describeError(error))
  const apply = (text: string, change: SavedPhotoChange) =>
    last.change(text, ids, change).then(() => onChange([]), tell)

  async function move() {
    const { sessions, treatments } = await read(readPhotoHomes)
    const moveTo = await dialogs.choose(t("photo.move"), sessionChoices(sessions, treatments))
    if (moveTo) await apply(t("photo.moved", { count }), { moveTo })
  }

  return (
    <TextGrowth value={1.3}>
      <View style={$row}>
        {!count && last.text ? (
          <View style={$fill}>
            <UndoNote text={last.text} onUndo={() => last.undo().catch(tell)} />
          </View>
        ) : (
          <>
            <AppText preset="small" role="status" style={$fill}>
              {t("photo.selected", { count })}
            </AppText>
            <ActionButton
              preset="plain"
              label={t("photo.moveBrief")}
              aria-label={t("photo.move")}
              disabled={!count}
              onPress={() => move().catch(tell)}
            />
          </>
        )}
        <ActionButton label={t("action.done")} onPress={() => onChange(null)} />
      </View>
      <ViewChips
        oneLine
        value={null}
        known={views}
        onChange={(view) => count && apply(t("photo.viewGiven", { count, view: view! }), { view })}
      />
    </TextGrowth>
  )
}
