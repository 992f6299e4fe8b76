import { type ReactElement, type ReactNode, useCallback, useState } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { Segments } from "app/components/basics/chips"
import { IconButton } from "app/components/basics/icon-button"
import { BareInput } from "app/components/forms/fields"
import { t } from "app/i18n/i18n"
import { useSessionFilter } from "app/models/hooks/use-session-filter"
import type { TabProps } from "app/navigators/routes"
import { LIMITS } from "app/rules/limits"
import type { Photo } from "app/rules/records"
import { DiaryIntakeStatus, useDiaryIntakeToasts } from "app/screens/photos/photo-adder"
import { PhotoGrid, usePhotoFilter } from "app/screens/photos/photo-grid"
import { SelectionBar } from "app/screens/photos/selection-bar"
import { TabPage } from "app/screens/shared/pages"
import { useStartEditor } from "app/screens/shared/use-start-editor"
import { $column, $fill, $invisible, $overlay, $row, space } from "app/theme/tokens"
import { SessionList } from "./session-list"

const MODES = ["list", "photos"] as const

export function SessionsTab({ navigation }: TabProps<"Sessions">): ReactElement {
  const { newSession } = useStartEditor()
  const [mode, setMode] = useState<(typeof MODES)[number]>("list")
  // Both outlive a switch of mode.
  const [filter, narrow] = useSessionFilter()
  const [photoFilter, photoChips] = usePhotoFilter()
  const [selected, setSelected] = useState<string[] | null>(null)
  useDiaryIntakeToasts()
  const { treatmentId } = mode === "photos" ? photoFilter : filter
  const addOldPhotos = useCallback(
    () => navigation.navigate("OldPhotos", { treatmentId }),
    [navigation, treatmentId],
  )

  function pressPhoto({ id }: Photo) {
    if (selected)
      setSelected(
        (ids) => ids && (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]),
      )
    else navigation.navigate("PhotoViewer", { id, filter: photoFilter })
  }
  return (
    <TabPage
      fixed
      title={t("tab.Sessions")}
      add={{ label: t("session.log"), onPress: () => newSession() }}
      actions={
        <IconButton icon="add-photo-alternate" label={t("old.title")} onPress={addOldPhotos} />
      }
    >
      <View style={$controls}>
        <DiaryIntakeStatus />
        {selected ? (
          // A word that is kept on leaving must not start selecting again.
          <SelectionBar ids={selected} onChange={(ids) => setSelected((now) => now && ids)} />
        ) : (
          <>
            <Segments
              label={t("session.show")}
              choices={MODES.map((value) => ({ value, label: t(`session.${value}`) }))}
              value={mode}
              onChange={setMode}
            />
            {mode === "photos" ? (
              <View style={$row}>
                <View style={$fill}>{photoChips}</View>
                <ActionButton label={t("photo.select")} onPress={() => setSelected([])} />
              </View>
            ) : (
              <SearchField search={filter.search ?? ""} onChange={(search) => narrow({ search })} />
            )}
          </>
        )}
      </View>
      <View style={$fill}>
        <Kept shown={mode === "list"}>
          <SessionList filter={filter} narrow={narrow} onAddOldPhotos={addOldPhotos} />
        </Kept>
        <Kept shown={mode === "photos"}>
          <PhotoGrid
            filter={photoFilter}
            several
            chosenIds={selected ?? undefined}
            onPress={pressPhoto}
          />
        </Kept>
      </View>
    </TabPage>
  )
}

/** Once shown it stays laid out, so that its list keeps its place. */
function Kept({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement {
  const [wasShown, setWasShown] = useState(shown)
  if (shown && !wasShown) setWasShown(true)
  return (
    <View aria-hidden={!shown} collapsable={false} style={[$overlay, !shown && $away]}>
      {wasShown && children}
    </View>
  )
}

function SearchField({
  search,
  onChange,
}: {
  search: string
  onChange(search: string): void
}): ReactElement {
  return (
    <View style={$row}>
      <BareInput
        role="searchbox"
        aria-label={t("session.search")}
        placeholder={t("session.searchHint")}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.name}
        value={search}
        onChangeText={onChange}
        style={$search}
      />
      {!!search && (
        <IconButton icon="close" label={t("session.clearSearch")} onPress={() => onChange("")} />
      )}
    </View>
  )
}

const $controls: ViewStyle = {
  ...$column,
  gap: space.xs,
  paddingHorizontal: space.md,
  paddingBottom: space.xs,
}
const $away: ViewStyle = { ...$invisible, pointerEvents: "none" }
const $search: TextStyle = { flex: 1, minWidth: 0 }
