"""The HTTP routes of the main site, the stats site and the controls."""
