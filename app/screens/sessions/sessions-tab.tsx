import { observer } from "mobx-react-lite"
import { useEffect, useState } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { ChipGroup } from "app/components/basics/chips"
import { NothingHere, Pending } from "app/components/layout/feedback"
import { BareInput } from "app/components/forms/fields"
import { IconButton } from "app/components/basics/icon-button"
import { formatMonth } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { useAppStore } from "app/models/stores/app-store"
import { SessionPages } from "app/models/stores/session-pages"
import { useRevisions } from "app/models/hooks/use-query"
import { LIMITS } from "app/rules/limits"
import { treatmentChoices } from "app/screens/shared/choices"
import { DraftRows } from "app/screens/shared/draft-rows"
import { TabPage } from "app/screens/shared/pages"
import { RowList } from "app/screens/shared/row-list"
import { SessionRow } from "app/screens/shared/session-row"
import { useStartEditor } from "app/screens/shared/use-start-editor"
import { $column, $row, space } from "app/theme/tokens"

export const SessionsTab = observer(function SessionsTab() {
  const { newSession } = useStartEditor()
  const store = useAppStore()
  const [pages] = useState(() => new SessionPages(store.diary.db))
  // This tab is mounted ahead of its first visit.
  useEffect(() => pages.follow(store.revision), [pages, store])
  useRevisions(pages.follow)
  const { shownFilter, treatments, rows } = pages

  return (
    <TabPage
      fixed
      title={t("tab.Sessions")}
      add={{ label: t("session.log"), onPress: () => newSession() }}
    >
      <Filters pages={pages} />
      {shownFilter && (
        <RowList
          // A new filter, or a new latest session, starts from the top.
          key={JSON.stringify([shownFilter, pages.sessions.at(0)?.id])}
          data={rows}
          keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
          getItemType={(row) => typeof row}
          onEndReached={() => pages.loadMore()}
          header={<DraftRows kind="session" drafts={pages.drafts} treatments={treatments} />}
          renderRow={(row) =>
            typeof row === "string" ? (
              <AppText preset="section">{formatMonth(row)}</AppText>
            ) : (
              <SessionRow session={row} treatment={treatments.get(row.treatmentId)} />
            )
          }
          footer={
            !rows.length &&
            (shownFilter.search || shownFilter.treatmentId ? (
              <NothingHere
                icon="search-off"
                title={t("session.noMatchTitle")}
                body={t("session.noMatchBody")}
              />
            ) : (
              <NothingHere
                icon="auto-stories"
                title={t("session.emptyTitle")}
                body={t("session.emptyBody")}
              />
            ))
          }
        />
      )}
    </TabPage>
  )
})

const Filters = observer(function Filters({ pages }: { pages: SessionPages }) {
  const store = useAppStore()
  const { search = "", treatmentId = null } = pages.filter
  const logged = [...pages.treatments.values()].filter(
    ({ id, lastSessionDate }) => lastSessionDate || id === treatmentId,
  )
  return (
    <View style={$filters}>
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
          onChangeText={(text) => pages.narrow({ search: text })}
          style={$search}
        />
        {!!search && (
          <IconButton
            icon="close"
            label={t("session.clearSearch")}
            onPress={() => pages.narrow({ search: "" })}
          />
        )}
      </View>
      {(logged.length > 1 || !!treatmentId) && (
        <ChipGroup
          oneLine
          label={t("field.treatment")}
          choices={[{ value: null, label: t("session.all") }, ...treatmentChoices(logged)]}
          value={treatmentId}
          onChange={(id) => pages.narrow({ treatmentId: id })}
        />
      )}
      {pages.error && <Pending error={pages.error} retry={() => store.reload()} />}
    </View>
  )
})

const $filters: ViewStyle = {
  ...$column,
  gap: space.xs,
  paddingHorizontal: space.md,
  paddingBottom: space.tiny,
}
const $search: TextStyle = { flex: 1, minWidth: 0 }
