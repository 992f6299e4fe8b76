/** Opens the browser's file chooser. A cancel gives no files. */
export function chooseFiles(
  options: Partial<Pick<HTMLInputElement, "accept" | "multiple">>,
  { camera = false } = {},
): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), options, { type: "file" })
  if (camera) input.setAttribute("capture", "user")
  input.hidden = true
  document.body.append(input)
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])])
      input.remove()
    }
    input.click()
  })
}
