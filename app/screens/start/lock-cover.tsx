import { observer } from "mobx-react-lite"
import { type ReactNode, useEffect } from "react"
import { Keyboard, View, type ViewStyle } from "react-native"
import { ActionButton } from "app/components/basics/action-button"
import { AppText } from "app/components/basics/app-text"
import { Glyph } from "app/components/basics/glyph"
import { t } from "app/i18n/i18n"
import { useAppLock } from "app/models/stores/app-lock"
import { $centred, $fill, $overlay, colours, space } from "app/theme/tokens"

/** The diary stays mounted under its cover, so a form survives the lock. */
export const LockCover = observer(function LockCover({ children }: { children: ReactNode }) {
  const lock = useAppLock()
  const { locked } = lock
  const hidden = locked || lock.covered
  useEffect(() => lock.watch(), [lock])
  useEffect(() => {
    if (locked) Keyboard.dismiss()
  }, [locked])

  return (
    <>
      <View aria-hidden={hidden} collapsable={false} style={$fill}>
        {children}
      </View>
      {hidden && (
        <View testID="cover" style={$cover}>
          <Glyph name="lock" size={48} colour={colours.action} />
          <AppText preset="title">{t("appName")}</AppText>
          {locked && (
            <ActionButton
              preset="primary"
              label={t("lock.unlock")}
              style={$unlock}
              onPress={() => lock.unlock()}
            />
          )}
        </View>
      )}
    </>
  )
})

const $cover: ViewStyle = { ...$overlay, ...$centred, gap: space.lg, backgroundColor: colours.page }
const $unlock: ViewStyle = { minWidth: 200 }
