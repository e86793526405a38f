"""The calendar, and the state of each game at a given time."""
