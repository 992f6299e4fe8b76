// The system's own fonts, since they cover every script that the diary can hold.
export const RECORD_STYLE = `
@page { margin: 14mm; @bottom-center { content: counter(page) " / " counter(pages); font: 11px sans-serif } }
* { box-sizing: border-box }
body { max-width: 720px; margin: 0 auto; color: #000; background: #fff; overflow-wrap: break-word;
  font: 13px/1.4 system-ui, -apple-system, Roboto, "Noto Sans", sans-serif }
@media screen { body { padding: 16px } }
h1 { margin: 0; font-size: 22px }
h2 { margin: 0; padding-top: 6px; border-top: 2px solid #000; font-size: 16px }
h3 { margin: 10px 0 2px; font-size: 13px; break-after: avoid }
p { margin: 2px 0; white-space: pre-wrap; orphans: 2; widows: 2 }
.quiet { color: #444 }
.scope { margin: 8px 0; padding: 4px 10px; border: 1px solid #000 }
.whole { white-space: nowrap }
.endless { word-break: break-all }
table { width: 100%; border-collapse: collapse }
th, td { padding: 0; text-align: start; vertical-align: top }
.session { margin-top: 20px; table-layout: fixed }
.facts { margin-top: 8px }
.facts th, .facts td { padding: 2px 10px 2px 0; white-space: pre-line }
.facts th { border-bottom: 1px solid #000; font-size: 11px }
.facts tbody { border-bottom: 1px solid #bbb }
.facts .tight { width: 1%; white-space: nowrap }
.here { font-weight: bold }
.later, .aside { font-style: italic; font-weight: normal }
.session, thead, .facts tbody, figure, .short { break-inside: avoid; page-break-inside: avoid }
.map { margin-top: 10px }
.map figure { max-width: 100%; margin: 0 auto }
.map .facts { font-size: 12px }
.short { display: flex; flex-wrap: wrap; align-items: flex-start; gap: 8px 16px }
.short .facts { flex: 1 1 auto; width: auto; margin: 0 }
.map figcaption { display: flex; align-items: flex-end; justify-content: space-between; font-size: 11px }
.map svg { display: block; width: 100%; border: 1px solid #bbb; font-size: 13px; font-weight: bold; text-anchor: middle }
.key { display: flex; align-items: center; gap: 6px; font-size: 11px }
.map .key svg { flex: none; width: 14px }
.spot { width: 132px; margin: 4px 0 }
.spot + p { flex: 1 }
.map .locator { width: 60px; border: 0 }
.photo { display: inline-block; width: 31%; margin: 8px 2% 0 0; font-size: 11px; vertical-align: top }
.photo img { display: block; max-width: 100%; max-height: 280px }
`
