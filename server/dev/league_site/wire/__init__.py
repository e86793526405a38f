"""Serializers for the JSON and HTML formats of the league's two sites."""
