import { Component, type ReactNode } from "react"
import { describeError } from "app/i18n/describe"
import { t } from "app/i18n/i18n"
import { AppText } from "app/components/basics/app-text"
import { Pending } from "./feedback"
import { Page } from "./page"

interface CrashState {
  error: string | null
}

export class CrashGuard extends Component<{ children: ReactNode }, CrashState> {
  state: CrashState = { error: null }

  static getDerivedStateFromError(error: unknown): CrashState {
    return { error: describeError(error) }
  }

  render(): ReactNode {
    if (!this.state.error) return this.props.children
    return (
      <Page title={t("error.crashed")}>
        <AppText>{t("error.crashedBody")}</AppText>
        <Pending error={this.state.error} retry={() => this.setState({ error: null })} />
      </Page>
    )
  }
}
