import { useScrollToTop } from "@react-navigation/native"
import { type ReactElement, useRef } from "react"
import { IconButton } from "app/components/basics/icon-button"
import { Callout, Pending } from "app/components/layout/feedback"
import { Page, type PageHandle, type PageProps } from "app/components/layout/page"
import { t } from "app/i18n/i18n"
import type { Loading } from "app/models/hooks/use-query"
import { useStack } from "app/navigators/routes"

interface TabPageProps extends PageProps {
  add?: { label: string; onPress(): void }
}

export function TabPage({ add, ...page }: TabPageProps): ReactElement {
  const navigation = useStack()
  const handle = useRef<PageHandle>(null)
  useScrollToTop(handle)
  const actions = (
    <>
      {page.actions}
      <IconButton
        icon="settings"
        label={t("settings.title")}
        onPress={() => navigation.navigate("Settings")}
      />
      {add && <IconButton icon="add" filled {...add} />}
    </>
  )
  return <Page {...page} ref={handle} underTabBar actions={actions} />
}

export function StackPage(page: PageProps): ReactElement {
  const navigation = useStack()
  // A second tap, during the transition, must not close the screen beneath as well.
  return <Page onBack={() => navigation.isFocused() && navigation.goBack()} {...page} />
}

/** A page whose record is on its way, could not be read, or is gone. */
export function WaitingPage({
  title,
  loading,
}: {
  title: string
  loading: Loading<unknown>
}): ReactElement {
  return (
    <StackPage title={title}>
      {loading.data === null ? (
        <Callout tone="info" text={t("problem.recordGone")} />
      ) : (
        <Pending error={loading.error} retry={loading.retry} />
      )}
    </StackPage>
  )
}
