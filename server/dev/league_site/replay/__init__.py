"""Replays saved `getlive` responses as live games."""
