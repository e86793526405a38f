"""A simulated league site that serves a seeded season in the real wire format."""
