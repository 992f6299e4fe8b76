import { Fragment, type ReactElement, type ReactNode } from "react"
import { ActionButton } from "app/components/basics/action-button"
import { MomentField } from "app/components/forms/moment-field"
import { Panel } from "app/components/layout/surfaces"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import type { SessionBrowser } from "app/models/hooks/use-session-browser"
import type { Session, Treatment } from "app/rules/records"

interface SessionPickerProps {
  browser: SessionBrowser
  children(session: Session): ReactNode
}

export function sessionLabel(session: Session, treatments: Map<string, Treatment>): string {
  return dotted(formatDay(session.localDate), treatments.get(session.treatmentId)?.name)
}

export function SessionPicker({ browser, children }: SessionPickerProps): ReactElement {
  const { data, upTo, setUpTo, showMore } = browser
  return (
    <Panel>
      <MomentField
        compact
        mode="date"
        label={t("picker.upTo")}
        value={upTo}
        onChange={setUpTo}
        onClear={() => setUpTo(null)}
      />
      {data?.sessions.map((session) => (
        <Fragment key={session.id}>{children(session)}</Fragment>
      ))}
      {data?.hasMore && <ActionButton label={t("picker.more")} onPress={showMore} />}
    </Panel>
  )
}
