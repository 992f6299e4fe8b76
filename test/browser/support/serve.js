const { createServer } = require("node:http")
const handler = require("serve-handler")

const CACHED = [
  {
    source: "**/*.@(js|ttf|wasm|png)",
    headers: [{ key: "Cache-Control", value: "max-age=86400" }],
  },
]

/** Serves a static web build on this machine. /blank is an empty page on the same origin. */
function serve(folder, port = 0) {
  const server = createServer((request, response) => {
    if (request.url !== "/blank")
      return handler(request, response, { public: folder, headers: CACHED })
    return response.setHeader("Content-Type", "text/html").end("<!doctype html>")
  })
  return new Promise((resolve) => {
    server.listen(port, "localhost", () =>
      resolve({ server, url: `http://localhost:${server.address().port}` }),
    )
  })
}

if (require.main === module) serve(process.argv[2], Number(process.argv[3]))

module.exports = { serve }
