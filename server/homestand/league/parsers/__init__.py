"""Pure functions from response bodies to typed values. They raise only `LeagueError`."""
