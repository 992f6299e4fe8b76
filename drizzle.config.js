module.exports = { dialect: "sqlite", schema: "./app/db/schema.ts", out: "./app/db/migrations" }
