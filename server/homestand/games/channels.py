"""The NOTIFY channels through which API processes learn that a snapshot is outdated."""

# The payload is a game id. Clients are told of an update, but not of a backfill.
GAME_UPDATED_CHANNEL = "game_updated"
GAME_BACKFILLED_CHANNEL = "game_backfilled"
# Dates, results or theme days changed, which can affect any snapshot.
SCHEDULE_CHANGED_CHANNEL = "schedule_changed"
# A read of the league succeeded or failed.
SOURCE_CHANGED_CHANNEL = "league_source_changed"
