import { type ReactElement, useCallback, useState } from "react"
import { TextGrowth } from "app/components/basics/app-text"
import { deviceLocale } from "app/i18n/format"
import { SessionEditor } from "app/models/editors/session-editor"
import { SketchEditor } from "app/models/editors/sketch-editor"
import { useQuery } from "app/models/hooks/use-query"
import { readUsualMark } from "app/models/queries/editor-context"
import { findInvalidPoint } from "app/rules/editor/draft-maps"
import type { Product } from "app/rules/records"
import { MapPage } from "app/screens/map/map-page"
import { MapSummary } from "app/screens/map/map-summary"
import type { Cover } from "./draft-page"

interface MapCover {
  button: ReactElement
  cover: Cover | null
  /** Opens the map on the first point that cannot be saved, if there is one. */
  checkPoints(): boolean
}

/** The map of a session or sketch form. */
export function useMapCover(
  editor: SessionEditor | SketchEditor,
  products: Map<string, Product>,
): MapCover {
  const [isOpen, setOpen] = useState(false)
  const { data: usual } = useQuery(readUsualMark, editor.standing)
  const open = useCallback(() => {
    if (usual) editor.map.startLike(usual)
    setOpen(true)
  }, [editor, usual])
  const close = useCallback(() => setOpen(false), [])
  const page = (
    // The outline needs the room. The list of points takes any text size.
    <TextGrowth value={1.2}>
      <MapPage editor={editor} products={products} onDone={close} />
    </TextGrowth>
  )
  return {
    button: <MapSummary map={editor.map} onPress={open} />,
    cover: isOpen ? { page, close } : null,
    checkPoints() {
      const invalid = findInvalidPoint(editor.draft.maps, deviceLocale().decimalMark)
      if (!invalid) return true
      editor.map.showInvalid(invalid.outline, invalid.id)
      open()
      return false
    },
  }
}
