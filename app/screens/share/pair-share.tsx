import { type ReactElement, type ReactNode, useState } from "react"
import { View, type ViewStyle } from "react-native"
import { AppText } from "app/components/basics/app-text"
import { Chip } from "app/components/basics/chips"
import { dotted, formatDay } from "app/i18n/format"
import { t } from "app/i18n/i18n"
import { daysBetween } from "app/rules/days"
import type { DiaryPhoto } from "app/rules/records"
import { PairChooser } from "app/screens/photos/pair-chooser"
import { StackPage } from "app/screens/shared/pages"
import { shareCapture } from "app/services/sharing"
import { $column, $wrapRow, space } from "app/theme/tokens"
import { ShareButton } from "./share-button"
import { PairImage } from "./share-images"
import { CapturePreview, useCapture } from "./use-capture"

interface PairShareProps {
  header: ReactNode
  pair: DiaryPhoto[]
  onChange(pair: DiaryPhoto[]): void
}

export function PairShare({ header, pair, onChange }: PairShareProps): ReactElement {
  const [withDays, setWithDays] = useState(false)
  const [withDates, setWithDates] = useState(false)
  const names = [t("photo.before"), t("photo.after")]
  const count = daysBetween(pair[0].localDate, pair[1].localDate)
  const days = withDays && t(count ? "share.daysLater" : "share.sameDay", { count })
  const captions = pair.map(({ localDate }, index) => {
    const title = dotted(names[index], index === 1 && days)
    return withDates ? `${title}\n${formatDay(localDate)}` : title
  })
  const choice = JSON.stringify([pair.map(({ id }) => id), captions])
  const capturing = useCapture(choice)
  const { capture, error, outcome } = capturing
  return (
    <>
      {outcome && <PairImage key={choice} {...{ pair, captions }} {...outcome} />}
      <StackPage
        fixed
        title={t("action.share")}
        footer={
          <ShareButton
            key={choice}
            error={error}
            share={capture && (() => shareCapture(capture.base64))}
          />
        }
      >
        <View style={$header}>{header}</View>
        <PairChooser
          {...{ pair, onChange }}
          slotNames={names}
          preview={(frame) => <CapturePreview {...capturing} frame={frame} />}
          options={
            <View style={$wrapRow}>
              <AppText preset="quiet">{t("share.captions")}</AppText>
              <Chip
                role="switch"
                label={t("share.withDays")}
                chosen={withDays}
                onPress={() => setWithDays(!withDays)}
              />
              <Chip
                role="switch"
                label={t("share.withDates")}
                chosen={withDates}
                onPress={() => setWithDates(!withDates)}
              />
            </View>
          }
        />
      </StackPage>
    </>
  )
}

const $header: ViewStyle = { ...$column, paddingHorizontal: space.md, paddingVertical: space.xs }
