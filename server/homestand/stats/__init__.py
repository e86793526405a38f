"""Standings, team statistics and player leaderboards."""
