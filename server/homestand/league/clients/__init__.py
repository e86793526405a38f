"""Async HTTP clients. Keep one instance per site for the life of the process."""
