export function usage(defaultDataDir: string): string {
  return `Usage: symptom-diary [command] [options]

Serves the diary's API, and the app for browsers under /app/.

Commands:
  backup FILE          Write a checked backup to a new file, while the server runs
  restore FILE         Replace the database with a backup; deletions and sign-outs stay done.
                       Stop every server first
  restored             Run once after putting a database back by hand, before starting
                       the server, so that every client of the API syncs afresh

Options:
  --dev-origin URL     Let a page on this loopback address call the API (repeatable)
  -h, --help           Show this help
  -v, --version        Show the version

Settings, from the environment:
  PORT, HOST           Where to listen (8787, 127.0.0.1)
  DATA_DIR             Folder for the SQLite file and the secret (${defaultDataDir})
  DATABASE_URL         Use PostgreSQL in place of SQLite
  SECRET               32 characters or more; the same on every server that shares a database
  SMTP_URL, MAIL_FROM  Email sign-in codes; without them codes are shown here
  TLS_CERT, TLS_KEY    Paths of a PEM certificate and key, to serve HTTPS
  TRUST_PROXY          Addresses of the HTTPS proxies in front, or true for any on a private network
  GOOGLE_CLIENT_IDS    Offer Google sign-in; separated by commas, the Web client's first
  CHEMBL_URL           Where to look medicines up (ChEMBL's public service)
  REQUESTS_PER_MINUTE  Limit for each IP address (12000)

Any HOST but loopback, or a proxy, needs HTTPS and SMTP.`;
}
