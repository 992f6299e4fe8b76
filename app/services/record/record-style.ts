// The system's own fonts, since they cover every script that the diary can hold.
export const RECORD_STYLE = `
@page { margin: 14mm }
* { box-sizing: border-box }
body { max-width: 720px; margin: 0 auto; color: #000; background: #fff; overflow-wrap: anywhere;
  font: 13px/1.4 system-ui, -apple-system, Roboto, "Noto Sans", sans-serif }
@media screen { body { padding: 16px } }
h1 { margin: 0; font-size: 22px }
h2 { margin: 0; padding-top: 6px; border-top: 2px solid #000; font-size: 16px }
h3 { margin: 10px 0 2px; font-size: 13px }
h2, h3, .when { break-after: avoid }
p { margin: 2px 0; white-space: pre-wrap; orphans: 2; widows: 2 }
section { margin-top: 20px }
.quiet { color: #444 }
table { width: 100%; margin-top: 8px; border-collapse: collapse }
th, td { padding: 2px 10px 2px 0; border-bottom: 1px solid #bbb; text-align: start; vertical-align: top }
th { border-color: #000; font-size: 11px; white-space: nowrap }
td { white-space: pre-line }
.tight { width: 1%; white-space: nowrap }
.here { font-weight: bold }
tr, figure, .short { break-inside: avoid; page-break-inside: avoid }
.map { display: flow-root; margin-top: 10px }
.map figure { float: left; margin: 0 16px 0 0 }
.map figure.wide { float: none; max-width: 100%; margin: 0 auto 8px }
.map .points { display: flow-root }
.map table { margin: 0; font-size: 12px }
.map figcaption { display: flex; justify-content: space-between; font-size: 11px }
.map svg { display: block; width: 100%; border: 1px solid #bbb; font-size: 13px; font-weight: bold; text-anchor: middle }
.photo { display: inline-block; width: 31%; margin: 8px 2% 0 0; font-size: 11px; vertical-align: top }
.photo img { display: block; max-width: 100%; max-height: 280px }
`
