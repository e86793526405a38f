"""League news: published by moderators or derived from game results."""
