"""Fans' reports and the moderators' tools, which act on chat, Swap, news and theme days."""
