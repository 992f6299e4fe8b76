const REAL = [
  "setTimeout",
  "clearTimeout",
  "setInterval",
  "clearInterval",
  "setImmediate",
  "clearImmediate",
  "nextTick",
  "queueMicrotask",
  "performance",
  "hrtime",
  "requestAnimationFrame",
  "cancelAnimationFrame",
]

/** Fixes the date and the time zone. Timers keep running. */
export function setClock(localTime, zone = "Europe/London") {
  setTimeZone(zone)
  jest.useFakeTimers({ now: new Date(localTime).getTime(), doNotFake: REAL })
}
