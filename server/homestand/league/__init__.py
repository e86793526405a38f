"""HTTP clients and pure parsers for the league's two sites. No module here uses the database."""
