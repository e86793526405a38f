"""The game engine: invented players, plays and their statistics."""
